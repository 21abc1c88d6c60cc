import pg from 'pg';

/** A lost connection, no resources left, a shutdown, and a standby that takes no writes. */
const SERVER_CODES = /^(08|53|57|25006)/;
const NETWORK_CODES = /^E(CONN\w+|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH|NETUNREACH)$/;
/** The driver gives its own errors no code. */
const DRIVER_MESSAGES =
  /^(Connection terminated|timeout exceeded|Query read timeout|Cannot use a pool)|not queryable$/;

/** Whether the database failed to answer, as opposed to refusing the statement. */
export function isDatabaseOutage(error: unknown): boolean {
  if (error instanceof pg.DatabaseError)
    return error.severity === 'FATAL' || SERVER_CODES.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  const { code = '', syscall, message } = error as NodeJS.ErrnoException;
  return syscall === 'connect' || NETWORK_CODES.test(code) || DRIVER_MESSAGES.test(message);
}
