import { once } from 'node:events';
import { createServer } from 'node:http';
import { Readable } from 'node:stream';

import { nameInLink, parseLink } from './address';
import { download, LINK_MESSAGES, MAX_LINK_BYTES } from './download';

const MEBIBYTE = Buffer.alloc(1 << 20);
const stream = (response, mebibytes) => Readable.from(Array(mebibytes).fill(MEBIBYTE)).pipe(response);

const ROUTES = {
  '/file': (response) => response.end('media'),
  '/moved': (response) => response.writeHead(302, { location: '/file' }).end(),
  '/missing': (response) => response.writeHead(404).end('no'),
  '/mislabelled': (response) => response.writeHead(200, { 'content-type': 'text/html' }).end('media'),
  '/loops': (response) => response.writeHead(302, { location: '/loops' }).end(),
  '/announced': (response) => response.writeHead(200, { 'content-length': MAX_LINK_BYTES + 1 }).write('x'),
  '/exact': (response) => stream(response, 150),
  '/unannounced': (response) => stream(response, 151),
  '/stalls': (response) => response.write('x'),
  '/short': (response) => response.writeHead(200, { 'content-length': 100 }).write('x', () => response.destroy()),
  '/drops': (response) => response.destroy(),
};
const server = createServer((request, response) => ROUTES[request.url](response));

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => {
  server.closeAllConnections();
  server.close();
});

async function get(path, { online = true, cancel = false, sink = {}, controller = new AbortController() } = {}) {
  const seen = { opened: false, closed: false, bytes: 0 };
  const openSink = async () => {
    seen.opened = true;
    return {
      write: async (chunk) => void (seen.bytes += chunk.length),
      close: async () => void (seen.closed = true),
      ...sink,
    };
  };
  const url = `http://127.0.0.1:${server.address().port}${path}`;
  const onProgress = () => cancel && controller.abort();
  await download(
    { fetch, isOnline: async () => online },
    { url, openSink, onProgress, signal: controller.signal },
  ).catch((error) => (seen.error = error.message));
  return seen;
}

test.each(['/moved', '/mislabelled'])('%s is downloaded', async (path) => {
  expect(await get(path)).toEqual({ opened: true, closed: true, bytes: 5 });
});

test.each([
  ['/missing', 'unsupported'],
  ['/loops', 'unreachable'],
  ['/announced', 'tooLarge'],
  ['/drops', 'unreachable'],
])('%s is refused as %s before anything is saved', async (path, reason) => {
  expect(await get(path)).toMatchObject({ opened: false, error: LINK_MESSAGES[reason] });
});

test('without Content-Length the limit holds to the byte', async () => {
  expect(await get('/exact')).toEqual({ opened: true, closed: true, bytes: MAX_LINK_BYTES });
  expect(await get('/unannounced')).toMatchObject({ closed: true, error: LINK_MESSAGES.tooLarge });
});

test('a failure is called offline only when the device is', async () => {
  expect((await get('/drops', { online: false })).error).toBe(LINK_MESSAGES.offline);
});

test('Cancel ends a stalled download', async () => {
  expect(await get('/stalls', { cancel: true })).toMatchObject({ closed: true, error: expect.any(String) });
});

test('Cancel ends a body that ignores the abort, as a dropped one does on phones', async () => {
  const controller = new AbortController();
  const body = new ReadableStream({ pull: () => void setTimeout(() => controller.abort()) }, { highWaterMark: 0 });
  const network = { fetch: async () => new Response(body), isOnline: async () => true };
  const openSink = async () => ({ close: async () => {} });
  await expect(download(network, { url: '', openSink, signal: controller.signal })).rejects.toThrow('Cancelled');
});

test('Cancel before the request starts saves nothing', async () => {
  const controller = new AbortController();
  controller.abort();
  expect(await get('/file', { controller })).toMatchObject({ opened: false, error: expect.any(String) });
});

test('a body that ends before its stated length fails', async () => {
  expect((await get('/short')).error).toBe(LINK_MESSAGES.unreachable);
});

test('a failed write is the reason given, not the failed close after it', async () => {
  const sink = { write: () => Promise.reject(new Error('full')), close: () => Promise.reject(new Error('broken')) };
  expect((await get('/file', { sink })).error).toBe('full');
});

test.each(['file:///a.png', 'ftp://localhost/a.png', 'localhost/a.png', 'http://', ''])('"%s" is no link', (text) => {
  expect(parseLink(text)).toBeUndefined();
});

test.each([
  [' HTTPS://localhost/My%20clip+1.mp4?x=1 ', 'My clip+1.mp4'],
  ['http://localhost/100%.png', '100%.png'],
  ['http://localhost/', 'Download'],
])('"%s" is named %s', (text, name) => expect(nameInLink(parseLink(text))).toBe(name));
