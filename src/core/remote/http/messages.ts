import { strToU8 } from 'fflate';

export interface HttpRequest {
  method: string;
  /** Still percent-encoded. */
  path: string;
  /** The query string and a form body, in order. A name without `=` has the value ''. */
  parameters: ReadonlyMap<string, string>;
  /** By lower-case name. Repeated headers are joined with a comma. */
  headers: ReadonlyMap<string, string>;
  remoteAddress: string;
}

export interface HttpResponse {
  status: HttpStatus;
  headers: Record<string, string>;
  /** An iterable is read one slice per turn of the event loop, as fast as the client receives. */
  body: Uint8Array | Iterable<Uint8Array>;
}

export const STATUS_TEXTS = {
  200: 'OK',
  304: 'Not Modified',
  400: 'Bad Request',
  401: 'Unauthorized',
  403: 'Forbidden',
  404: 'Not Found',
  405: 'Method Not Allowed',
  408: 'Request Timeout',
  413: 'Content Too Large',
  429: 'Too Many Requests',
  431: 'Request Header Fields Too Large',
  500: 'Internal Server Error',
  503: 'Service Unavailable',
} as const;
export type HttpStatus = keyof typeof STATUS_TEXTS;

export const JSON_HEADERS = { 'Content-Type': 'application/json; charset=utf-8' };

/** Thrown to answer a request with `status`. The client receives `message`. */
export class HttpError extends Error {
  constructor(
    readonly status: HttpStatus,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function createJsonResponse(value: unknown): HttpResponse {
  return { status: 200, headers: JSON_HEADERS, body: strToU8(JSON.stringify(value)) };
}

export function createErrorResponse(error: unknown): HttpResponse {
  const { status, message, headers } =
    error instanceof HttpError ? error : new HttpError(500, String(error));
  const { body } = createJsonResponse({ result: false, error: message });
  return { status, headers: { ...JSON_HEADERS, ...headers }, body };
}
