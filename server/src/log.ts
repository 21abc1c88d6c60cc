import { pino, type DestinationStream, type Logger } from 'pino';

/** Keeps an error's kind and place. Its message goes, since drivers quote users' text there. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, status } = error as { code?: unknown; status?: unknown };
  return {
    type: error.constructor.name,
    code,
    status,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ +at ).+/gm),
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

/** Log a fault as `log.error({ error }, 'What failed')`. */
export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: describeError } }, destination);
}
