import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { get } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startInstallation } from '../../testing/installation';
import { ROUTES } from '../features/routes';
import { readSettings } from '../settings';
import { createServer } from './server';
import { startServer } from './start';
import { tlsOptionsFor } from './transport';

const folder = mkdtempSync(join(tmpdir(), 'monitor-fiscal-http-'));
let app;
let member;

beforeAll(async () => {
  mkdirSync(join(folder, 'web/assets'), { recursive: true });
  writeFileSync(join(folder, 'web/index.html'), 'the app');
  writeFileSync(join(folder, 'outside.txt'), 'not served');
  app = await startInstallation({ webRoot: join(folder, 'web') });
  member = await app.addOrganization();
});
afterAll(async () => {
  await app.close();
  rmSync(folder, { recursive: true });
});

const servicesWith = env => ({ ...app.services, settings: readSettings(env) });

test('any screen of the web app loads it, under HSTS and a strict content policy', async () => {
  const { body, headers } = await app.call('GET', '/app/works/123');
  expect(String(body)).toBe('the app');
  expect(headers['strict-transport-security']).toContain('max-age=');
  expect(headers['content-security-policy']).toContain("default-src 'none';script-src 'self';");
});

test.each(['/app/assets/missing.js', '/app/assets/..%2f..%2foutside.txt', '/nowhere'])(
  '%s serves nothing',
  async url => {
    const { status, body } = await app.call('GET', url);
    expect([400, 404]).toContain(status);
    expect(body.code).toBeDefined();
  },
);

test('OpenAPI describes every endpoint', async () => {
  const { body } = await app.call('GET', '/openapi.json');
  const missing = ROUTES.filter(
    ({ endpoint }) =>
      !body.paths[endpoint.path.replace(/:(\w+)/g, '{$1}')]?.[endpoint.method.toLowerCase()],
  );
  expect(missing).toEqual([]);
});

test('a body that is too large or is not JSON is refused in the usual shape', async () => {
  const send = body =>
    app.call('POST', '/auth/sign-in', { body, headers: { 'content-type': 'application/json' } });
  expect((await send(JSON.stringify('x'.repeat(70_000)))).body.code).toBe('too_large');
  expect((await send('{"email":')).body.code).toBe('invalid_request');
});

test('an unchanged reply revalidates with 304, until data changes, and never past the gate', async () => {
  const url = '/transfers?fund=health';
  const { etag } = (await member.get(url)).headers;
  const again = who =>
    app.call('GET', url, { token: who.token, headers: { 'if-none-match': etag } });
  expect((await again(member)).status).toBe(304);
  expect((await again(await app.addOrganization(undefined, { endsInDays: -16 }))).status).toBe(403);
  await app.ingest('fns', { year: 2026 });
  expect((await again(member)).status).toBe(200);
});

test("one session's flood is refused without slowing a colleague", async () => {
  const server = await createServer(servicesWith({ REQUESTS_PER_MINUTE: '2' }));
  onTestFinished(() => server.close());
  const colleague = await app.addMember(member.orgId);
  const statuses = [];
  for (const { token } of [member, member, member, colleague]) {
    const headers = { authorization: `Bearer ${token}` };
    statuses.push((await server.inject({ url: '/sources', headers })).statusCode);
  }
  expect(statuses).toEqual([200, 200, 429, 200]);
});

test('a public address needs a certificate or a declared proxy', () => {
  const exposed = { HOST: '0.0.0.0', PUBLIC_URL: 'https://monitor.example' };
  const check = env => () => tlsOptionsFor(readSettings({ ...exposed, ...env }));
  expect(check({})).toThrow('Refusing to serve plain HTTP');
  expect(check({ TLS_PROXY: 'loopback' })()).toBeNull();
  expect(check({ TLS_PROXY: 'loopback', PUBLIC_URL: '' })).toThrow('PUBLIC_URL');
});

test('with a certificate it serves TLS itself', async () => {
  const [cert, key] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
  const request =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...request.split(' '), '-out', cert, '-keyout', key], {
    stdio: 'ignore',
  });
  const server = await startServer(
    servicesWith({ PORT: '0', TLS_CERT_FILE: cert, TLS_KEY_FILE: key }),
  );
  onTestFinished(server.close);
  const [response] = await once(get(`${server.url}/ready`, { ca: readFileSync(cert) }), 'response');
  expect(response.resume().statusCode).toBe(200);
});
