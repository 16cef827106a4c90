// Turns a failed call into an ApiError: the server's error, or no connection.

import { isAxiosError } from 'axios';
import { refusalSchema, type RefusalBody } from '../contracts/refusal';

type ErrorCode = RefusalBody['code'] | 'no_connection';
type ErrorBody = Omit<RefusalBody, 'code'> & { code: ErrorCode };

const NO_CONNECTION: ErrorBody = {
  code: 'no_connection',
  message: 'No connection',
};

export class ApiError extends Error {
  /** 0 when our server didn't answer. */
  readonly status: number;
  readonly code: ErrorCode;
  readonly fields: Record<string, string>;
  readonly details: unknown;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? {};
    this.details = body.details;
  }
}

export const noConnection = (): ApiError => new ApiError(0, NO_CONNECTION);

export const hasCode = (error: unknown, code: ErrorCode): error is ApiError =>
  error instanceof ApiError && error.code === code;

export const isNoConnection = (error: unknown): boolean =>
  hasCode(error, NO_CONNECTION.code);

/** A 4xx reply, which a retry won't change. */
export const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.status >= 400 && error.status < 500;

export const isUnauthorised = (error: unknown): boolean =>
  isRefusal(error) && error.status === 401;

const isJsonBlob = (data: unknown): data is Blob =>
  data instanceof Blob && data.type.startsWith('application/json');

/** A reply in another shape came from a proxy or a Wi-Fi sign-in page. */
export async function toApiError(error: unknown): Promise<unknown> {
  if (!isAxiosError(error)) return error;
  if (!error.response) return noConnection();
  const { status, data } = error.response;
  const body = refusalSchema.safeParse(
    isJsonBlob(data) ? await new Response(data).json() : data
  );
  return body.success ? new ApiError(status, body.data) : noConnection();
}
