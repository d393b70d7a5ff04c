import { Buffer } from 'buffer';
import { HTTPParser } from 'http-parser-js';
import { HttpError, type HttpRequest } from './messages';

/** Request line, headers and body together. */
export const MAX_REQUEST_BYTES = 16_384;
const FORM_CONTENT_TYPE = 'application/x-www-form-urlencoded';

export interface ParsedRequest extends HttpRequest {
  /** `false` for HTTP/1.0, which has neither chunked replies nor, here, persistent connections. */
  isHttp11: boolean;
  shouldKeepAlive: boolean;
}

type RequestHead = Parameters<InstanceType<typeof HTTPParser>['onHeadersComplete']>[0];

/** Turns the bytes of one connection into requests. Unusable after it has thrown. */
export class RequestParser {
  private readonly parser = new HTTPParser(HTTPParser.REQUEST);
  private head: RequestHead | null = null;
  private body = '';
  private pendingByteCount = 0;
  private requests: ParsedRequest[] = [];

  constructor(private readonly remoteAddress: string) {
    this.parser[HTTPParser.kOnHeadersComplete] = (head) => {
      const contentLength = Number(collectHeaders(head.headers).get('content-length'));
      this.head = head;
      if (contentLength > MAX_REQUEST_BYTES) throw this.createSizeError();
    };
    this.parser[HTTPParser.kOnBody] = (chunk) => {
      this.body += chunk.toString('latin1');
    };
    this.parser[HTTPParser.kOnMessageComplete] = () => {
      if (this.head) this.requests.push(this.createRequest(this.head));
      this.head = null;
      this.body = '';
      this.pendingByteCount = 0;
    };
  }

  /** Whether a request has begun and is not complete. */
  get isInsideRequest(): boolean {
    return this.pendingByteCount > 0;
  }

  /** Returns the requests that `bytes` complete. Throws an `HttpError` for invalid input. */
  parse(bytes: Uint8Array): ParsedRequest[] {
    const chunk = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    let offset = 0;
    while (offset < chunk.length) {
      // The parser never receives more than the limit allows, however large the chunk is.
      const length = Math.min(chunk.length - offset, MAX_REQUEST_BYTES - this.pendingByteCount);
      if (length === 0) throw this.createSizeError();
      this.pendingByteCount += length;
      if (typeof this.parser.execute(chunk, offset, length) !== 'number') {
        throw new HttpError(400, 'request must be valid HTTP/1.1');
      }
      offset += length;
    }
    return this.requests.splice(0);
  }

  private createSizeError(): HttpError {
    const message = `request must be at most ${MAX_REQUEST_BYTES} bytes`;
    return new HttpError(this.head ? 413 : 431, message);
  }

  private createRequest(head: RequestHead): ParsedRequest {
    const [path, ...queryParts] = head.url.split('?');
    if (!path.startsWith('/')) throw new HttpError(400, 'request target must start with "/"');
    const headers = collectHeaders(head.headers);
    const form = headers.get('content-type')?.startsWith(FORM_CONTENT_TYPE) ? this.body : '';
    const isHttp11 = head.versionMajor === 1 && head.versionMinor >= 1;
    return {
      method: HTTPParser.methods[head.method],
      path,
      parameters: parseParameters(`${queryParts.join('?')}&${form}`),
      headers,
      remoteAddress: this.remoteAddress,
      isHttp11,
      shouldKeepAlive: isHttp11 && head.shouldKeepAlive,
    };
  }
}

function collectHeaders(namesAndValues: string[]): Map<string, string> {
  const headers = new Map<string, string>();
  for (let i = 0; i < namesAndValues.length; i += 2) {
    const name = namesAndValues[i].toLowerCase();
    const value = namesAndValues[i + 1];
    headers.set(name, headers.has(name) ? `${headers.get(name)}, ${value}` : value);
  }
  return headers;
}

function parseParameters(text: string): Map<string, string> {
  const parameters = new Map<string, string>();
  for (const pair of text.split('&').filter(Boolean)) {
    const [name, ...valueParts] = pair.split('=');
    parameters.set(decodeComponent(name), decodeComponent(valueParts.join('=')));
  }
  return parameters;
}

function decodeComponent(text: string): string {
  try {
    return decodeURIComponent(text.replace(/\+/g, ' '));
  } catch {
    throw new HttpError(400, `parameter must be percent-encoded UTF-8, received "${text}"`);
  }
}
