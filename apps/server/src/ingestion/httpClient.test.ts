import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import * as z from 'zod';
import { clientOfMirror, clientServing } from '../../testing/sourceClient';
import { jsonReply } from '../demo/mirror';

const url = 'https://dados.gov.br/api/rows?cpf=123';
const rows = z.object({ rows: z.array(z.object({ amount: z.number() })) });

async function clientOfRawServer(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return clientOfMirror(`http://127.0.0.1:${server.address().port}`);
}

test('a passing fault is retried', async () => {
  const statuses = [500, 429, 200];
  const client = await clientServing({
    'dados.gov.br/': () => jsonReply({ rows: [] }, statuses.shift()),
  });
  expect(await client.json({ url }, rows)).toEqual({ rows: [] });
});

test('a refusal is not retried, and its message leaves the query out', async () => {
  let calls = 0;
  const client = await clientServing({ 'dados.gov.br/': () => jsonReply(++calls, 403) });
  await expect(client.json({ url }, rows)).rejects.toThrow(
    /^dados.gov.br\/api\/rows answered HTTP 403$/,
  );
  expect(calls).toBe(1);
});

test.each([
  ['<html>Manutenção</html>', 'HTML page'],
  ['{"rows":[{"amo', 'cut or broken'],
  ['', 'empty reply'],
  ['{"rows":[{"amount":"1"}]}', 'field rows.0.amount'],
])('a 200 holding %j names its cause', async (body, cause) => {
  const client = await clientServing({ 'dados.gov.br/': () => ({ body }) });
  await expect(client.json({ url }, rows)).rejects.toThrow(cause);
});

test('a connection dropped in mid-reply is a failure', async () => {
  const client = await clientOfRawServer((_, response) => {
    response.writeHead(200, { 'content-length': 100 }).write('{}', () => response.destroy());
  });
  await expect(client.bytes({ url })).rejects.toThrow(/cut its reply short|could not be reached/);
});

test.each([
  ['hangs', () => {}],
  ['drips for ever', (_, response) => response.write('.')],
])('a source that %s is given up on', async (_, handler) => {
  const client = await clientOfRawServer(handler);
  await expect(client.bytes({ url, timeoutMs: 50 })).rejects.toThrow('did not finish answering');
});

test('a reply that never ends stops at the size limit', async () => {
  const client = await clientOfRawServer((_, response) => {
    const pour = () => response.write(Buffer.alloc(1 << 20));
    response.on('drain', pour);
    pour();
  });
  await expect(client.bytes({ url })).rejects.toThrow('more than 32 MiB');
});

test('the size limit counts bytes after decompression', async () => {
  const reply = { headers: { 'content-encoding': 'gzip' }, body: gzipSync(Buffer.alloc(2 << 20)) };
  const client = await clientServing({ 'dados.gov.br/': () => reply });
  await expect(client.bytes({ url, maxBytes: 1 << 20 })).rejects.toThrow('more than 1 MiB');
});

test('a redirect stays on the mirror, and only official hosts are followed', async () => {
  const client = await clientServing({
    'dados.gov.br/': ({ query }) => ({
      status: 302,
      headers: { location: query.get('to') },
      body: '',
    }),
    'arquivos.gov.br/': () => ({ body: 'moved' }),
  });
  const via = to => client.bytes({ url: `https://dados.gov.br/?to=${to}` });
  expect((await via('https://arquivos.gov.br/a')).body.toString()).toBe('moved');
  await expect(via('https://elsewhere.example/a')).rejects.toThrow('redirected to');
});

test('a download lasts only while it is used', async () => {
  const client = await clientServing({ 'dados.gov.br/': () => ({ body: 'contents' }) });
  const [path, contents] = await client.download({ url }, async file => [
    file.path,
    readFileSync(file.path, 'utf8'),
  ]);
  expect([contents, existsSync(path)]).toEqual(['contents', false]);
});
