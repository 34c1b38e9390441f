import { isIP } from 'node:net';
import { resolve } from 'node:path';
import * as z from 'zod';

const httpUrl = z.url({ protocol: /^https?$/, error: 'Expected an http:// or https:// address' });
const baseUrl = httpUrl.transform(url => url.replace(/\/+$/, ''));
const wholeNumber = z.coerce.number('Expected a number').int('Expected a whole number');
const count = wholeNumber.min(1, 'Expected 1 or more');

const environmentSchema = z
  .object({
    PORT: wholeNumber
      .refine(port => port >= 0 && port <= 65535, 'Expected 0 to 65535')
      .default(3000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// address')
      .optional(),
    DATABASE_POOL_SIZE: count.default(10),
    PUBLIC_URL: baseUrl.optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp(s):// address' }).optional(),
    MAIL_FROM: z.string().default('Monitor Fiscal <monitor-fiscal@localhost>'),
    STAFF_EMAIL: z.email().optional(),
    PUSH_GATEWAY_URL: httpUrl.optional(),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TLS_PROXY: z.string().optional(),
    SOURCES_MIRROR: baseUrl.optional(),
    SOURCES_MIRROR_PACED: z.stringbool().default(false),
    REQUESTS_PER_MINUTE: count.default(600),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .refine(env => !env.TLS_CERT_FILE === !env.TLS_KEY_FILE, {
    path: ['TLS_KEY_FILE'],
    error: 'TLS_CERT_FILE and TLS_KEY_FILE go together',
  });

export const isLoopback = (host: string) => /^(localhost|127(\.\d{1,3}){3}|\[?::1]?)$/.test(host);

export type Settings = ReturnType<typeof readSettings>;

export function readSettings(environment: Record<string, string | undefined>) {
  const filled = Object.entries(environment).filter(([, value]) => value?.trim());
  const parsed = environmentSchema.safeParse(Object.fromEntries(filled));
  if (!parsed.success) {
    const faults = parsed.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`Invalid settings. ${faults.join('. ')}`);
  }
  const env = parsed.data;
  const tls =
    env.TLS_CERT_FILE && env.TLS_KEY_FILE
      ? { certFile: env.TLS_CERT_FILE, keyFile: env.TLS_KEY_FILE }
      : undefined;
  const hostInUrl = isIP(env.HOST) === 6 ? `[${env.HOST}]` : env.HOST;
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    databasePoolSize: env.DATABASE_POOL_SIZE,
    publicUrl: env.PUBLIC_URL ?? `${tls ? 'https' : 'http'}://${hostInUrl}:${env.PORT}`,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    staffEmail: env.STAFF_EMAIL,
    pushGatewayUrl: env.PUSH_GATEWAY_URL,
    tls,
    /** Addresses or ranges of the proxy that ends TLS. Only it may name a request's origin. */
    tlsProxy: env.TLS_PROXY?.split(',').map(address => address.trim()),
    sourcesMirror: env.SOURCES_MIRROR,
    sourcesMirrorPaced: env.SOURCES_MIRROR_PACED,
    requestsPerMinute: env.REQUESTS_PER_MINUTE,
    logLevel: env.LOG_LEVEL,
  };
}
