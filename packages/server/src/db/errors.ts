// Reads PostgreSQL's errors, which TypeORM passes on with the same fields.

const fieldsOf = (error: unknown) =>
  (error ?? {}) as {
    code?: unknown;
    constraint?: string;
    message?: string;
    name?: string;
  };

export const violates = (error: unknown, constraint: string): boolean =>
  fieldsOf(error).constraint === constraint;

export const isDeadlock = (error: unknown): boolean =>
  fieldsOf(error).code === '40P01';

// With the timeouts of a lock, a statement and an idle transaction.
const OUTAGE_CODE =
  /^(55P03|57014|25P03|08...|57P0.|53300|ECONN\w+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)$/;
// pg and TypeORM give these no code.
const OUTAGE_TEXT =
  /Connection terminated|not queryable|timeout exceeded when trying to connect|AlreadyReleased/;

export function isDatabaseOutage(error: unknown): boolean {
  const { code, name, message } = fieldsOf(error);
  return (
    OUTAGE_CODE.test(String(code)) || OUTAGE_TEXT.test(`${name} ${message}`)
  );
}
