import { CLIENT_ID_HEADER, type CommandResult, type ViewReply } from '@/core/remote/protocol';

const POLL_TIMEOUT_MILLISECONDS = 4000;
/** Longer than the phone waits for a run to start. */
const COMMAND_TIMEOUT_MILLISECONDS = 8000;
const CLIENT_ID_KEY = 'clientId';

export type Command = Record<string, string>;

export type Denial = { type: 'wrongCode' } | { type: 'rateLimited'; retrySeconds: number };

export type PollResult =
  | { type: 'reply'; reply: ViewReply }
  | { type: 'unchanged' | 'unreachable' | 'invalidQuery' }
  | Denial;

/** The page's requests to the phone. None of its methods rejects. */
export class PhoneClient {
  private readonly headers = { [CLIENT_ID_HEADER]: getClientId() };
  private lastPoll = { url: '', entityTag: '' };

  /** `code` is '' if the phone requires none. */
  constructor(private readonly code: string) {}

  async fetchView(query: Record<string, string>): Promise<PollResult> {
    const url = this.getUrl('view', query);
    const entityTag = url === this.lastPoll.url ? this.lastPoll.entityTag : '';
    try {
      const response = await fetch(url, {
        headers: { ...this.headers, 'If-None-Match': entityTag },
        signal: AbortSignal.timeout(POLL_TIMEOUT_MILLISECONDS),
      });
      if (!response.ok) return describeStatus(response);
      const reply: ViewReply = await response.json();
      this.lastPoll = { url, entityTag: response.headers.get('ETag') ?? '' };
      return { type: 'reply', reply };
    } catch {
      return { type: 'unreachable' };
    }
  }

  /** Makes the next poll fetch the whole view, even if nothing has changed on the phone. */
  invalidateView(): void {
    this.lastPoll = { url: '', entityTag: '' };
  }

  async sendCommand(command: Command): Promise<CommandResult> {
    try {
      const response = await fetch(this.getUrl('control', command), {
        method: 'POST',
        headers: this.headers,
        signal: AbortSignal.timeout(COMMAND_TIMEOUT_MILLISECONDS),
      });
      return await response.json();
    } catch {
      return { result: false, error: "The phone didn't answer. Check it, then try again." };
    }
  }

  getUrl(route: string, query: Record<string, string>): string {
    return `/${route}?${new URLSearchParams({ ...query, code: this.code })}`;
  }
}

function describeStatus({ status, headers }: Response): PollResult {
  switch (status) {
    case 304:
      return { type: 'unchanged' };
    case 400:
      return { type: 'invalidQuery' };
    case 401:
      return { type: 'wrongCode' };
    case 429:
      return { type: 'rateLimited', retrySeconds: Number(headers.get('Retry-After')) };
    default:
      return { type: 'unreachable' };
  }
}

function getClientId(): string {
  // `crypto.randomUUID` exists only on HTTPS pages.
  const clientId =
    sessionStorage.getItem(CLIENT_ID_KEY) ?? crypto.getRandomValues(new Uint32Array(4)).join('-');
  sessionStorage.setItem(CLIENT_ID_KEY, clientId);
  return clientId;
}
