import { strToU8 } from 'fflate';
import type { CancelTimer, Clock } from '../../common/Clock';
import type { ConnectionHandler, TcpConnection } from '../ports';
import {
  createErrorResponse,
  HttpError,
  type HttpRequest,
  type HttpResponse,
  STATUS_TEXTS,
} from './messages';
import { type ParsedRequest, RequestParser } from './RequestParser';

/** From the first byte of a request to its last. */
export const REQUEST_TIMEOUT_SECONDS = 10;
/** Without a request, after connecting or after a reply. */
export const IDLE_TIMEOUT_SECONDS = 10;
/** For the client to accept one slice of a reply. */
export const WRITE_TIMEOUT_SECONDS = 20;
export const MAX_PIPELINED_REQUEST_COUNT = 16;
/** Closing with unread input resets the connection, which can discard the error reply. */
const LINGER_SECONDS = 0.25;

const COMMON_HEADERS = {
  'Cache-Control': 'no-store',
  'X-Content-Type-Options': 'nosniff',
  'Cross-Origin-Resource-Policy': 'same-origin',
  'Referrer-Policy': 'same-origin',
};
const LINE_END = strToU8('\r\n');
const LAST_CHUNK = strToU8('0\r\n\r\n');

export interface ConnectionContext {
  clock: Clock;
  handleRequest(request: HttpRequest): Promise<HttpResponse>;
  /** Resolves when the caller may produce one slice of a reply. */
  waitForTurn(): Promise<void>;
  onClose(connection: HttpConnection): void;
}

type ReplyOptions = Pick<ParsedRequest, 'method' | 'isHttp11' | 'shouldKeepAlive'>;

/** Answers the requests of one TCP connection in order, within the limits above. */
export class HttpConnection implements ConnectionHandler {
  private readonly parser: RequestParser;
  private readonly queue: ParsedRequest[] = [];
  /** Set by invalid or stalled input. It is sent after the replies to the queued requests. */
  private inputError: unknown = null;
  private isReplying = false;
  private hasInputEnded = false;
  private isClosed = false;
  private cancelTimeout: CancelTimer | null = null;

  constructor(
    readonly socket: TcpConnection,
    private readonly context: ConnectionContext,
  ) {
    this.parser = new RequestParser(socket.remoteAddress);
    this.waitForRequest();
  }

  onData(bytes: Uint8Array): void {
    if (this.isClosed || this.inputError) return;
    const wasInsideRequest = this.parser.isInsideRequest;
    try {
      const requests = this.parser.parse(bytes);
      if (this.queue.length + requests.length > MAX_PIPELINED_REQUEST_COUNT) {
        const message = `at most ${MAX_PIPELINED_REQUEST_COUNT} requests may be pipelined`;
        throw new HttpError(429, message);
      }
      this.queue.push(...requests);
    } catch (error) {
      this.inputError = error;
    }
    if (this.isReplying) return;
    if (this.queue.length > 0 || this.inputError) void this.sendReplies();
    else if (!wasInsideRequest) this.waitForRequest();
  }

  onEnd(): void {
    this.hasInputEnded = true;
    if (!this.isReplying) this.close();
  }

  onClose(): void {
    this.close();
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.cancelTimeout?.();
    this.socket.close();
    this.context.onClose(this);
  }

  private waitForRequest(): void {
    if (!this.parser.isInsideRequest) {
      return this.startTimeout(IDLE_TIMEOUT_SECONDS, () => this.close());
    }
    this.startTimeout(REQUEST_TIMEOUT_SECONDS, () => {
      const message = `request must be complete within ${REQUEST_TIMEOUT_SECONDS} s`;
      this.inputError = new HttpError(408, message);
      void this.sendReplies();
    });
  }

  private async sendReplies(): Promise<void> {
    this.isReplying = true;
    this.cancelTimeout?.();
    for (let request = this.queue.shift(); request; request = this.queue.shift()) {
      const response = await this.context.handleRequest(request).catch(createErrorResponse);
      // After the head has been sent, only a missing last chunk can report a failure.
      await this.sendResponse(response, request).catch(() => this.close());
      if (this.isClosed || !request.shouldKeepAlive) return this.close();
    }
    if (this.inputError) {
      const options = { method: 'GET', isHttp11: true, shouldKeepAlive: false };
      await this.sendResponse(createErrorResponse(this.inputError), options);
      return this.startTimeout(LINGER_SECONDS, () => this.close());
    }
    this.isReplying = false;
    if (this.hasInputEnded) this.close();
    else this.waitForRequest();
  }

  private async sendResponse(response: HttpResponse, options: ReplyOptions): Promise<void> {
    const { body } = response;
    await this.write(formatHead(response, options));
    if (options.method === 'HEAD') return;
    if (body instanceof Uint8Array) return this.write(body);

    await this.context.waitForTurn();
    for (const slice of body) {
      await this.write(options.isHttp11 ? frameChunk(slice) : slice);
      if (this.isClosed) return;
      await this.context.waitForTurn();
    }
    if (options.isHttp11) await this.write(LAST_CHUNK);
  }

  private async write(bytes: Uint8Array): Promise<void> {
    if (this.isClosed || bytes.length === 0) return;
    this.startTimeout(WRITE_TIMEOUT_SECONDS, () => this.close());
    await this.socket.write(bytes);
    this.cancelTimeout?.();
  }

  private startTimeout(delaySeconds: number, callback: () => void): void {
    this.cancelTimeout?.();
    if (!this.isClosed) this.cancelTimeout = this.context.clock.setTimeout(callback, delaySeconds);
  }
}

function formatHead({ status, headers, body }: HttpResponse, options: ReplyOptions): Uint8Array {
  const allHeaders: Record<string, string> = { ...COMMON_HEADERS, ...headers };
  allHeaders.Connection = options.shouldKeepAlive ? 'keep-alive' : 'close';
  if (body instanceof Uint8Array) {
    if (status !== 304) allHeaders['Content-Length'] = String(body.length);
  } else if (options.isHttp11) {
    allHeaders['Transfer-Encoding'] = 'chunked';
  }
  const lines = Object.entries(allHeaders).map(([name, value]) => `${name}: ${value}\r\n`);
  return strToU8(`HTTP/1.1 ${status} ${STATUS_TEXTS[status]}\r\n${lines.join('')}\r\n`);
}

/** An empty slice stays empty, because a chunk of length 0 ends the reply. */
function frameChunk(slice: Uint8Array): Uint8Array {
  if (slice.length === 0) return slice;
  const sizeLine = strToU8(`${slice.length.toString(16)}\r\n`);
  const chunk = new Uint8Array(sizeLine.length + slice.length + LINE_END.length);
  chunk.set(sizeLine);
  chunk.set(slice, sizeLine.length);
  chunk.set(LINE_END, sizeLine.length + slice.length);
  return chunk;
}
