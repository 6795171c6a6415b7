import { once } from 'node:events';
import { createServer } from 'node:http';
import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';

import { nameInLink, nameInResponse, parseLink } from './address';
import { download, MAX_LINK_BYTES } from './download';

const MEBIBYTE = Buffer.alloc(1 << 20);
const stream = (response, mebibytes) => Readable.from(Array(mebibytes).fill(MEBIBYTE)).pipe(response);

const ROUTES = {
  '/file': (response) => response.end('media'),
  '/moved': (response) => response.writeHead(302, { location: '/file' }).end(),
  '/gzip': (response) => response.setHeader('content-encoding', 'gzip').end(gzipSync(MEBIBYTE)),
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
  const seen = { opened: false, closed: false, bytes: 0, totals: new Set() };
  const openSink = async () => {
    seen.opened = true;
    return {
      write: async (chunk) => void (seen.bytes += chunk.length),
      close: async () => void (seen.closed = true),
      ...sink,
    };
  };
  const url = `http://127.0.0.1:${server.address().port}${path}`;
  const onProgress = ({ totalBytes }) => {
    seen.totals.add(totalBytes);
    if (cancel) controller.abort();
  };
  seen.name = await download(
    { fetch, isOnline: async () => online },
    { url, openSink, onProgress, signal: controller.signal },
  ).catch((error) => void (seen.error = error.code ?? error.message));
  return seen;
}

test.each(['/moved', '/mislabelled'])('%s is downloaded', async (path) => {
  expect(await get(path)).toMatchObject({ opened: true, closed: true, bytes: 5 });
});

test.each([
  ['/missing', 'linkUnsupported'],
  ['/loops', 'linkUnreachable'],
  ['/announced', 'linkTooLarge'],
  ['/drops', 'linkUnreachable'],
])('%s is refused as %s before anything is saved', async (path, reason) => {
  expect(await get(path)).toMatchObject({ opened: false, error: reason });
});

test('without Content-Length the limit holds to the byte', async () => {
  expect(await get('/exact')).toMatchObject({ opened: true, closed: true, bytes: MAX_LINK_BYTES });
  expect(await get('/unannounced')).toMatchObject({ closed: true, error: 'linkTooLarge' });
});

test('a file is named by the address that a redirect led to', async () => {
  expect(await get('/moved')).toMatchObject({ name: 'file', totals: new Set([5]) });
});

test.each([
  ['attachment; filename="My clip.mp4"', 'My clip.mp4'],
  [`inline; filename=x.jpg; filename*=UTF-8''%E6%B5%B7%2520.jpg`, '海%20.jpg'],
  [`attachment; filename="${Buffer.from('été.jpg').toString('latin1')}"`, 'été.jpg'],
  ['attachment; filename="été.jpg"', 'été.jpg'],
  ['attachment; filename="../../a/b.png"', 'b.png'],
  ['attachment; filename="', 'download.php'],
])('Content-Disposition %s names %s', (value, name) => {
  const headers = new Headers({ 'content-disposition': value });
  expect(nameInResponse({ headers, url: 'http://localhost/download.php?id=1' })).toBe(name);
});

test('a compressed response shows no total, also where a browser hides that it is compressed', async () => {
  expect(await get('/gzip')).toMatchObject({ bytes: MEBIBYTE.length, totals: new Set([undefined]) });

  const onProgress = jest.fn();
  const network = { fetch: async () => new Response('unpacked', { headers: { 'content-length': '3' } }) };
  const openSink = async () => ({ write: async () => {}, close: async () => {} });
  await download(network, { url: '', openSink, onProgress, signal: new AbortController().signal });
  expect(onProgress.mock.calls).toEqual([[{ receivedBytes: 8, totalBytes: undefined }]]);
});

test('a failure is called offline only when the device is', async () => {
  expect((await get('/drops', { online: false })).error).toBe('offline');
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
  expect((await get('/short')).error).toBe('linkUnreachable');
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
  ['http://localhost/', undefined],
])('"%s" is named %s', (text, name) => expect(nameInLink(parseLink(text))).toBe(name));
