import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('the defaults keep to this machine, and a blank setting is an absent one', () => {
  expect(readSettings({ DATABASE_URL: ' ' })).toMatchObject({
    host: '127.0.0.1',
    publicUrl: 'http://127.0.0.1:3000',
    databaseUrl: undefined,
  });
});

test.each([
  ['PORT', 'eighty'],
  ['DATABASE_URL', 'mysql://secret@db'],
  ['SMTP_URL', 'mail.example'],
  ['PUBLIC_URL', 'ftp://files.example'],
  ['TLS_CERT_FILE', 'cert.pem'],
])('a bad %s is refused by name, without repeating its value', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(name);
  expect(() => readSettings({ [name]: value })).not.toThrow(value);
});
