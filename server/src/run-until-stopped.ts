type Running = { close(): Promise<void> };

export function explain(error: unknown): string {
  const { code, message, port } = error as NodeJS.ErrnoException & { port?: number };
  if (code === 'EADDRINUSE')
    return `Port ${port} is taken. Stop what uses it, or set PORT to a free one.`;
  if (code === 'ECONNREFUSED' || code === 'ENOTFOUND' || code === 'EAI_AGAIN') {
    return 'PostgreSQL does not answer. Start it, or set DATABASE_URL to a running server.';
  }
  // PostgreSQL's codes for a refused login, a missing database and a missing right.
  if (code && /^(28|3D|42501)/.test(code))
    return `PostgreSQL says: ${message}. Set DATABASE_URL to a login and database that it accepts.`;
  if (message.includes('password must be a string'))
    return 'PostgreSQL wants a password. Put it in DATABASE_URL.';
  return message;
}

/** Ends with one line if `start` fails, and closes what it started on Ctrl-C or SIGTERM. */
export function runUntilStopped(start: () => Promise<Running>): void {
  start().then(
    (running) => {
      let closing: Promise<void> | undefined;
      for (const signal of ['SIGINT', 'SIGTERM']) {
        // npm passes on the signal that the terminal has already sent, so it can come twice.
        process.on(signal, () => (closing ??= running.close().finally(() => process.exit())));
      }
    },
    (error: unknown) => {
      console.error(explain(error));
      process.exit(1);
    },
  );
}
