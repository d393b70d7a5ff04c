import type { Clock } from '../common/Clock';
import { HttpError, type HttpRequest } from './http/messages';
import type { Endpoint, NetworkService } from './ports';
import { CLIENT_ID_HEADER, CODE_LENGTH, type Role } from './protocol';

/** Without 0, 1, i, l and o, which look alike. So no code spells a route such as "export". */
const CODE_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
export const MAX_FAILURE_COUNT = 10;
export const FAILURE_WINDOW_SECONDS = 60;
/** A client counts as connected for this long after its last accepted request. */
export const CLIENT_TIMEOUT_SECONDS = 5;

interface Failures {
  count: number;
  expirySeconds: number;
}

interface Client {
  code: string | null;
  expirySeconds: number;
}

export function createCode(network: Pick<NetworkService, 'getRandomBytes'>): string {
  // Bytes from this limit on would favour the start of the alphabet.
  const byteLimit = 256 - (256 % CODE_ALPHABET.length);
  let code = '';
  while (code.length < CODE_LENGTH) {
    const [byte] = network.getRandomBytes(1);
    if (byte < byteLimit) code += CODE_ALPHABET[byte % CODE_ALPHABET.length];
  }
  return code;
}

/** Refuses DNS rebinding (`Host`) and requests made by other sites (`Origin`). */
export function checkOrigin({ headers }: HttpRequest, { address, port }: Endpoint): void {
  const hostNames = address === '127.0.0.1' ? [address, 'localhost'] : [address];
  const host = headers.get('host')?.toLowerCase() ?? '';
  if (!hostNames.some((name) => host === `${name}:${port}` || (port === 80 && host === name))) {
    throw new HttpError(403, `Host must be "${address}:${port}", received "${host}"`);
  }
  const origin = headers.get('origin');
  if (origin !== undefined && origin !== `http://${host}`) {
    throw new HttpError(403, `Origin must be "http://${host}", received "${origin}"`);
  }
}

/** Checks access codes, limits wrong ones per client address, and counts the clients. */
export class AccessControl {
  readonly codes: Record<Role, string>;
  isCodeRequired = true;
  private readonly failuresByAddress = new Map<string, Failures>();
  private readonly clients = new Map<string, Client>();

  constructor(
    private readonly clock: Clock,
    network: Pick<NetworkService, 'getRandomBytes'>,
  ) {
    this.codes = { control: createCode(network), watch: createCode(network) };
  }

  getClientCount(): number {
    this.deleteExpiredEntries(this.clients);
    return this.clients.size;
  }

  /** Returns what `code` permits, or throws an `HttpError`. */
  authorize(request: HttpRequest, code: string | null): Role {
    const { remoteAddress, headers } = request;
    const clientId = headers.get(CLIENT_ID_HEADER);
    const clientKey = `${remoteAddress} ${clientId ?? ''}`;
    this.deleteExpiredEntries(this.clients);
    if (code === null && this.isCodeRequired) throw createCodeError('access code is required');

    // A page that has already shown this code learns nothing new, so it is exempt from the limit
    // that another client behind the same address may have reached.
    const isKnownPage = clientId !== undefined && this.clients.get(clientKey)?.code === code;
    if (code !== null && !isKnownPage) this.checkCode(remoteAddress, code);

    const role = code === this.codes.watch ? 'watch' : 'control';
    // A browser fetches the page itself without its client id, and must not count twice.
    if (!headers.get('accept')?.includes('text/html')) {
      const expirySeconds = this.clock.getSeconds() + CLIENT_TIMEOUT_SECONDS;
      this.clients.set(clientKey, { code, expirySeconds });
    }
    return role;
  }

  private checkCode(remoteAddress: string, code: string): void {
    this.deleteExpiredEntries(this.failuresByAddress);
    const nowSeconds = this.clock.getSeconds();
    const { count, expirySeconds } = this.failuresByAddress.get(remoteAddress) ?? {
      count: 0,
      expirySeconds: nowSeconds + FAILURE_WINDOW_SECONDS,
    };
    // A correct code is refused too; otherwise the reply would still confirm a guess.
    if (count >= MAX_FAILURE_COUNT) {
      const retrySeconds = Math.ceil(expirySeconds - nowSeconds);
      throw new HttpError(429, `too many wrong access codes, retry in ${retrySeconds} s`, {
        'Retry-After': String(retrySeconds),
      });
    }
    if (code === this.codes.control || code === this.codes.watch) return;
    this.failuresByAddress.set(remoteAddress, { count: count + 1, expirySeconds });
    throw createCodeError('access code is wrong');
  }

  private deleteExpiredEntries(entries: Map<string, { expirySeconds: number }>): void {
    const nowSeconds = this.clock.getSeconds();
    for (const [key, { expirySeconds }] of entries) {
      if (expirySeconds <= nowSeconds) entries.delete(key);
    }
  }
}

function createCodeError(message: string): HttpError {
  return new HttpError(401, message, { 'WWW-Authenticate': 'AccessCode' });
}
