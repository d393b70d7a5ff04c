import { once } from 'node:events';
import { strToU8 } from 'fflate';
import * as fc from 'fast-check';
import { parseStatusCode, startFakeServer, startLoopbackServer } from '@test/remoteHelpers';
import {
  IDLE_TIMEOUT_SECONDS,
  MAX_PIPELINED_REQUEST_COUNT,
  REQUEST_TIMEOUT_SECONDS,
  WRITE_TIMEOUT_SECONDS,
} from './HttpConnection';
import { MAX_CONNECTION_COUNT } from './HttpServer';
import { HttpError } from './messages';
import { MAX_REQUEST_BYTES, RequestParser } from './RequestParser';

const OVERSIZED_TEXT = 'a'.repeat(MAX_REQUEST_BYTES);
const LONG_RUN = new Float64Array(200_000).map((_, index) => Math.sin(index));

async function expectRunToContinue({ session, clock }) {
  const { length } = session.run.buffers.get('x');
  await clock.advance(1);
  expect(session.state).toEqual({ status: 'running', problem: null });
  expect(session.run.buffers.get('x').length).toBeGreaterThan(length + 50);
}

describe('RequestParser', () => {
  it('parses the same request however it is split', () => {
    const bytes = strToU8(
      'POST /control?cmd=set HTTP/1.1\r\nContent-Type: application/x-www-form-urlencoded\r\n' +
        'Content-Length: 21\r\n\r\nbuffer=%C2%B5&value=3',
    );
    const cutsArbitrary = fc.array(fc.nat(bytes.length));
    fc.assert(
      fc.property(cutsArbitrary, (cuts) => {
        const parser = new RequestParser('client');
        const offsets = [0, ...cuts.sort((a, b) => a - b)];
        const requests = offsets.flatMap((start, i) =>
          parser.parse(bytes.subarray(start, offsets[i + 1])),
        );
        const actual = requests.map(({ parameters }) => Object.fromEntries(parameters));
        expect(actual).toEqual([{ cmd: 'set', buffer: 'µ', value: '3' }]);
      }),
    );
  });

  it('throws only HttpError for a corrupted request', () => {
    const bytes = strToU8(
      'POST /a?b=%20 HTTP/1.1\r\nTransfer-Encoding: chunked\r\n\r\n1\r\na\r\n0\r\n\r\n',
    );
    const getError = (index, byte) => {
      try {
        new RequestParser('client').parse(bytes.map((value, i) => (i === index ? byte : value)));
        return null;
      } catch (error) {
        return error;
      }
    };
    fc.assert(
      fc.property(fc.nat(bytes.length), fc.nat(255), (index, byte) => {
        const error = getError(index, byte);
        expect(error === null || error instanceof HttpError).toBe(true);
      }),
    );
  });
});

describe('on loopback, during a run', () => {
  it.each([
    ['text that is not HTTP', 'hello\r\n\r\n', 400],
    ['broken percent-encoding', 'GET /get?buffers=%E0%A4 HTTP/1.1\r\n\r\n', 400],
    ['a negative Content-Length', 'POST /control HTTP/1.1\r\nContent-Length: -1\r\n\r\n', 400],
    ['an oversized target', `GET /${OVERSIZED_TEXT} HTTP/1.1\r\n\r\n`, 431],
    ['an oversized header', `GET / HTTP/1.1\r\nCookie: ${OVERSIZED_TEXT}\r\n\r\n`, 431],
    ['an announced oversized body', 'POST / HTTP/1.1\r\nContent-Length: 99999999\r\n\r\n', 413],
    [
      'an oversized chunked body',
      `POST / HTTP/1.1\r\nTransfer-Encoding: chunked\r\n\r\nffff\r\n${OVERSIZED_TEXT}`,
      413,
    ],
    [
      'too many pipelined requests',
      'GET / HTTP/1.1\r\n\r\n'.repeat(MAX_PIPELINED_REQUEST_COUNT + 1),
      429,
    ],
  ])('answers %s with an error and closes', async (_, text, expected) => {
    const server = await startLoopbackServer();
    await server.session.play();
    const client = await server.openSocket();
    client.socket.write(text);
    await once(client.socket, 'data');
    await expectRunToContinue(server);
    await client.closed;
    expect(parseStatusCode(client.receivedText)).toBe(expected);
  });

  it('keeps serving after a client vanishes in the middle of a reply', async () => {
    const server = await startLoopbackServer();
    server.appendValues(LONG_RUN, 0.001);
    await server.session.play();
    const { socket } = await server.openSocket();
    socket.write(`GET /${server.code}/export HTTP/1.1\r\nHost: ${server.host}\r\n\r\n`);
    await once(socket, 'data');
    socket.resetAndDestroy();
    expect((await server.getJson('/get?buffers=gain')).status.measuring).toBe(true);
    await expectRunToContinue(server);
  });

  it('answers pipelined requests in order', async () => {
    const { sendRaw, code, host } = await startLoopbackServer();
    const formatRequest = (route) => `GET /${code}/${route} HTTP/1.1\r\nHost: ${host}\r\n\r\n`;
    const actual = await sendRaw(['export', 'nothing', 'config'].map(formatRequest).join(''));
    expect(actual.match(/(?<=HTTP\/1\.1 )\d+/g)).toEqual(['200', '404', '200']);
  });

  it('sends a long reply to an HTTP/1.0 client without chunk framing', async () => {
    const { sendRaw, code, host, appendValues } = await startLoopbackServer();
    appendValues(LONG_RUN.subarray(0, 5000));
    const actual = await sendRaw(`GET /${code}/get?buffers=x HTTP/1.0\r\nHost: ${host}\r\n\r\n`);
    expect(JSON.parse(actual.split('\r\n\r\n')[1]).buffers.x.buffer).toHaveLength(5000);
  });

  it('answers HEAD without a body', async () => {
    const { sendRaw, host } = await startLoopbackServer();
    expect(await sendRaw(`HEAD / HTTP/1.1\r\nHost: ${host}\r\n\r\n`)).toMatch(
      /^HTTP\/1.1 200.*\r\n\r\n$/s,
    );
  });
});

describe('timeouts', () => {
  it('closes a connection that sends nothing', async () => {
    const { network, clock } = await startFakeServer();
    const client = network.connect();
    await clock.advance(IDLE_TIMEOUT_SECONDS);
    expect(client.isClosed).toBe(true);
  });

  it('answers 408 to a request that arrives one byte a second', async () => {
    const server = await startFakeServer();
    await server.session.play();
    const client = server.network.connect();
    for (const character of 'GET /config'.slice(0, REQUEST_TIMEOUT_SECONDS)) {
      client.send(character);
      await server.clock.advance(1);
    }
    await expectRunToContinue(server);
    expect(parseStatusCode(client.receivedText)).toBe(408);
    expect(client.isClosed).toBe(true);
  });

  async function stallLongReply() {
    const server = await startFakeServer();
    server.appendValues(LONG_RUN, 0.001);
    const client = server.network.connect();
    client.maxReceivedLength = 100_000;
    client.send(server.formatRequest(`/${server.access.state.codes.watch}/get?buffers=x`));
    await server.session.play();
    await expectRunToContinue(server);
    return { ...server, client };
  }

  it('produces at most one slice more than a stalled client has accepted', async () => {
    const { client } = await stallLongReply();
    expect(client.receivedText.length).toBeGreaterThan(100_000);
    expect(client.receivedText.length).toBeLessThan(150_000);
  });

  it('closes a connection that stops reading', async () => {
    const { client, clock } = await stallLongReply();
    await clock.advance(WRITE_TIMEOUT_SECONDS);
    expect(client.isClosed).toBe(true);
  });
});

it('makes room at the connection limit at the cost of the address that holds the most', async () => {
  const { network } = await startFakeServer();
  const teacher = network.connect('192.168.1.2');
  const others = Array.from({ length: 2 * MAX_CONNECTION_COUNT }, () => network.connect());
  expect(teacher.isClosed).toBe(false);
  expect(others.filter((client) => !client.isClosed)).toHaveLength(MAX_CONNECTION_COUNT - 1);
});
