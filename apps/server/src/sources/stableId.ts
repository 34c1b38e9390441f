import { hash } from 'node:crypto';
import { parse } from 'uuid';

// Notes and watch items point at these ids: the namespace and each source's key never change.
const NAMESPACE = parse('0b6f4f0e-6c1d-4b53-9d57-5a1f3f0c7e21');

/**
 * The same natural key always gives the same id. Start it with the source and the town.
 * It is a version 5 UUID, hashed here because `uuid`'s own takes four times as long.
 */
export function stableId(...naturalKey: (string | number)[]): string {
  const hex = hash('sha1', Buffer.concat([NAMESPACE, Buffer.from(JSON.stringify(naturalKey))]));
  const variant = '89ab'.charAt(parseInt(hex.charAt(16), 16) % 4);
  return [
    hex.slice(0, 8),
    hex.slice(8, 12),
    `5${hex.slice(13, 16)}`,
    variant + hex.slice(17, 20),
    hex.slice(20, 32),
  ].join('-');
}
