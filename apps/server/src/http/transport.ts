import { readFileSync } from 'node:fs';
import { isLoopback, type Settings } from '../settings';

/** Passwords and notes never travel in the clear beyond this machine. */
export function tlsOptionsFor({ host, tls, tlsProxy, publicUrl }: Settings) {
  if (!isLoopback(host) && !tls && !tlsProxy) {
    throw new Error(
      `Refusing to serve plain HTTP on ${host}. Set TLS_CERT_FILE and TLS_KEY_FILE, ` +
        'or TLS_PROXY to the address of the proxy that ends TLS.',
    );
  }
  const reachedAt = new URL(publicUrl);
  const elsewhere = !isLoopback(reachedAt.hostname);
  if (reachedAt.protocol !== 'https:' && elsewhere) {
    throw new Error(
      'Set PUBLIC_URL to the https:// address that members use: links are built on it.',
    );
  }
  return tls ? { cert: readFileSync(tls.certFile), key: readFileSync(tls.keyFile) } : null;
}
