import { parseStatusCode, startFakeServer, startLoopbackServer } from '@test/remoteHelpers';
import { createCode, FAILURE_WINDOW_SECONDS, MAX_FAILURE_COUNT } from './AccessControl';

const READ_PATHS = [
  '/get?buffers=x',
  '/get?x=full',
  '/view?view=0',
  '/config?',
  '/export?format=csv',
];
const COMMANDS = ['start', 'stop', 'clear', 'set&buffer=gain&value=3', 'trigger&element=button'];
const POST = { method: 'POST' };

describe('without the control code', () => {
  it.each(READ_PATHS)('refuses %s with a missing or wrong code', async (path) => {
    const { origin } = await startLoopbackServer();
    const urls = [origin + path, `${origin}/000000${path}`, `${origin}${path}&code=000000`];
    for (const url of urls) expect((await fetch(url)).status).toBe(401);
  });

  it.each(COMMANDS)('refuses cmd=%s with no code and with the read-only code', async (command) => {
    const { origin, watchUrl, session } = await startLoopbackServer();
    const listener = jest.fn();
    session.subscribe(listener);
    expect((await fetch(`${origin}/control?cmd=${command}`, POST)).status).toBe(401);
    expect((await fetch(`${watchUrl}/control?cmd=${command}`, POST)).status).toBe(403);
    expect((await fetch(`${watchUrl}/control?cmd=${command}`)).status).toBe(403);
    expect(listener).not.toHaveBeenCalled();
  });

  it.each(READ_PATHS)('serves %s to the read-only code, without the control code', async (path) => {
    const { watchUrl, controlUrl, code } = await startLoopbackServer();
    await fetch(controlUrl + path);
    const response = await fetch(watchUrl + path);
    expect(response.status).toBe(200);
    expect(await response.text()).not.toContain(code);
  });

  it('serves the same page with and without a code, so it holds no data', async () => {
    const { origin, controlUrl } = await startLoopbackServer();
    const [actual, expected] = await Promise.all([fetch(origin), fetch(controlUrl)]);
    expect(actual.status).toBe(200);
    expect(await actual.text()).toBe(await expected.text());
  });
});

it('accepts the code as a parameter, in either case', async () => {
  const { origin, code } = await startLoopbackServer();
  expect((await fetch(`${origin}/get?buffers=x&code=${code.toUpperCase()}`)).status).toBe(200);
});

describe('with "Require access code" off', () => {
  it('controls by POST without a code', async () => {
    const { origin, access, session } = await startLoopbackServer();
    access.setCodeRequired(false);
    await fetch(`${origin}/control?cmd=start`, POST);
    expect(session.state.status).toBe('running');
  });

  it('never controls by GET without a code', async () => {
    const { origin, access, session } = await startLoopbackServer();
    access.setCodeRequired(false);
    expect((await fetch(`${origin}/control?cmd=start&code=`)).status).toBe(405);
    expect(session.state.status).toBe('idle');
  });
});

describe.each([true, false])('with isCodeRequired = %s', (isCodeRequired) => {
  it.each([
    ['a foreign Host', () => 'Host: other.test\r\n'],
    ['no Host', () => ''],
    ['a second Host', (host) => `Host: other.test\r\nHost: ${host}\r\n`],
    ['a foreign Origin', (host) => `Host: ${host}\r\nOrigin: http://other.test\r\n`],
    ['an opaque Origin', (host) => `Host: ${host}\r\nOrigin: null\r\n`],
  ])('refuses %s', async (_, formatHeaders) => {
    const { access, sendRaw, code, host, session } = await startLoopbackServer();
    access.setCodeRequired(isCodeRequired);
    const actual = await sendRaw(
      `POST /${code}/control?cmd=start HTTP/1.1\r\n${formatHeaders(host)}\r\n`,
    );
    expect(parseStatusCode(actual)).toBe(403);
    expect(session.state.status).toBe('idle');
  });
});

describe('after too many wrong codes', () => {
  const LIMITED_ADDRESS = '192.168.1.66';
  const PAGE_HEADER = 'X-Client-Id: page\r\n';

  async function exhaustAttempts() {
    const server = await startFakeServer();
    const { control, watch } = server.access.state.codes;
    await server.getStatusCode(`/${watch}/view`, LIMITED_ADDRESS, PAGE_HEADER);
    for (let i = 0; i < MAX_FAILURE_COUNT; i++) {
      expect(await server.getStatusCode(`/00000${i}`, LIMITED_ADDRESS)).toBe(401);
    }
    return { ...server, controlPath: `/${control}/view`, watchPath: `/${watch}/view` };
  }

  it('refuses even the correct code from that address', async () => {
    const { getStatusCode, controlPath } = await exhaustAttempts();
    expect(await getStatusCode(controlPath, LIMITED_ADDRESS)).toBe(429);
  });

  it('serves other addresses', async () => {
    const { getStatusCode, controlPath } = await exhaustAttempts();
    expect(await getStatusCode(controlPath, '192.168.1.67')).toBe(200);
  });

  it('keeps serving a connected page at that address', async () => {
    const { getStatusCode, watchPath } = await exhaustAttempts();
    expect(await getStatusCode(watchPath, LIMITED_ADDRESS, PAGE_HEADER)).toBe(200);
  });

  it('does not let that page try another code', async () => {
    const { getStatusCode, controlPath } = await exhaustAttempts();
    expect(await getStatusCode(controlPath, LIMITED_ADDRESS, PAGE_HEADER)).toBe(429);
  });

  it('accepts the correct code again after the window', async () => {
    const { getStatusCode, controlPath, clock } = await exhaustAttempts();
    await clock.advance(FAILURE_WINDOW_SECONDS);
    expect(await getStatusCode(controlPath, LIMITED_ADDRESS)).toBe(200);
  });
});

it('draws each of 31 unambiguous characters equally often from uniform bytes', () => {
  let nextByte = 0;
  const network = { getRandomBytes: () => Uint8Array.of(nextByte++) };
  const text = Array.from({ length: 248 }, () => createCode(network)).join('');
  const counts = [...new Set(text)].map((character) => text.split(character).length - 1);
  expect(text).not.toMatch(/[01ilo]/);
  expect(counts).toEqual(Array(31).fill(48));
});
