// JSON logs on standard output.

import { pino, type DestinationStream, type Logger } from 'pino';

/** A database error carries its statement's values, which may be secrets. */
function describeError(error: unknown) {
  if (!(error instanceof Error)) return { message: String(error) };
  const { name, message, stack } = error;
  return { name, message, stack, code: (error as { code?: unknown }).code };
}

export const createLogger = (
  level: string,
  destination?: DestinationStream
): Logger => pino({ level, serializers: { err: describeError } }, destination);
