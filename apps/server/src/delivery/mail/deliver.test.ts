import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { addMinutes } from 'date-fns';
import { SMTPServer } from 'smtp-server';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import { startInstallation } from '../../../testing/installation';
import { deliverMail } from './deliver';
import { queueMail } from './outbox';
import { eraseMailFilesBefore } from './transport';

let app;
let smtp;

/** A real SMTP server on a free loopback port. */
async function startSmtp(port = 0) {
  const state = { received: [], refusal: undefined, whileReceiving: async () => undefined };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _, done) =>
      done(
        state.refusal &&
          Object.assign(new Error(`No: ${address}`), { responseCode: state.refusal }),
      ),
    async onData(stream, { envelope }, done) {
      state.received.push({
        to: envelope.rcptTo.map(({ address }) => address),
        raw: await text(stream),
      });
      await state.whileReceiving();
      done();
    },
  });
  await new Promise(resolve => server.listen(port, '127.0.0.1', resolve));
  const close = () => new Promise(resolve => server.close(resolve));
  return Object.assign(state, { port: server.server.address().port, close });
}

beforeAll(async () => {
  app = await startInstallation();
});
beforeEach(async () => {
  smtp = await startSmtp();
  await app.db.deleteFrom('mailOutbox').execute();
});
afterEach(() => smtp.close());
afterAll(() => app.close());

const MAIL = { to: 'maria@teste.example', subject: 'Convite', text: 'codigo-secreto' };
const queue = (mail = {}) =>
  app.services.database.asAccounts(db => queueMail(db, { ...MAIL, ...mail }, app.services.clock()));
const deliver = () =>
  deliverMail({
    ...app.services,
    settings: { ...app.services.settings, smtpUrl: `smtp://127.0.0.1:${smtp.port}` },
  });
const stored = () => app.db.selectFrom('mailOutbox').selectAll().executeTakeFirstOrThrow();
const wait = minutes => app.travel(addMinutes(app.services.clock(), minutes));

test('a mail arrives, its content is erased, and its key blocks a second one', async () => {
  await queue({ dedupeKey: 'once' });
  await deliver();
  await queue({ dedupeKey: 'once' });
  await deliver();
  expect(smtp.received).toEqual([{ to: [MAIL.to], raw: expect.stringContaining(MAIL.text) }]);
  expect(await stored()).toMatchObject({ state: 'sent', recipient: '', subject: '', body: '' });
});

test('a line break in a subject adds no header and no recipient', async () => {
  await queue({ subject: 'Prefeitura\r\nBcc: outro@teste.example' });
  await deliver();
  expect(smtp.received[0].to).toEqual([MAIL.to]);
  expect(smtp.received[0].raw).not.toMatch(/^Bcc:/m);
});

test('three workers send each mail once', async () => {
  const addresses = Array.from({ length: 9 }, (_, n) => `pessoa${n}@teste.example`);
  await Promise.all(addresses.map(to => queue({ to })));
  await Promise.all([deliver(), deliver(), deliver()]);
  expect(smtp.received.flatMap(mail => mail.to).sort()).toEqual(addresses);
});

test('the database is free, and the claim visible, while the mail server is slow', async () => {
  let meanwhile;
  smtp.whileReceiving = async () => {
    meanwhile = await app.db
      .selectFrom('mailOutbox')
      .select('attempts')
      .forUpdate()
      .noWait()
      .execute();
  };
  await queue();
  await deliver();
  expect(meanwhile).toEqual([{ attempts: 1 }]);
});

test('with the server down it waits longer each time, and delivers when it is back', async () => {
  await smtp.close();
  await queue();
  const attempts = [];
  for (let minute = 0; minute <= 7; minute++) {
    await deliver();
    attempts.push((await stored()).attempts);
    wait(1);
  }
  expect(attempts).toEqual([1, 2, 2, 3, 3, 3, 3, 4]);

  smtp = await startSmtp(smtp.port);
  wait(7);
  await deliver();
  expect(smtp.received).toHaveLength(1);
});

test('a busy mailbox is retried for a week, a missing one is not, and neither is logged', async () => {
  smtp.refusal = 451;
  await queue();
  await deliver();
  expect(await stored()).toMatchObject({ state: 'queued', body: MAIL.text });
  wait(7 * 24 * 60);
  await deliver();
  expect(await stored()).toMatchObject({ state: 'failed', body: '' });

  await app.db.deleteFrom('mailOutbox').execute();
  smtp.refusal = 550;
  await queue();
  await deliver();
  expect(await stored()).toMatchObject({
    state: 'failed',
    attempts: 1,
    lastError: 'EENVELOPE RCPT TO 550',
  });
  expect(app.logLines.join('')).not.toContain(MAIL.to);
});

test('with no SMTP_URL a mail is written to the data folder, until retention erases it', async () => {
  const { settings, clock } = app.services;
  const folder = join(settings.dataDir, 'mail');
  await queue({ text: 'Olá' });
  await deliverMail(app.services);
  await eraseMailFilesBefore(settings, addMinutes(clock(), -1).toISOString());
  expect(readdirSync(folder).map(name => readFileSync(join(folder, name), 'utf8'))).toEqual([
    'To: maria@teste.example\nSubject: Convite\n\nOlá',
  ]);
  await eraseMailFilesBefore(settings, addMinutes(clock(), 1).toISOString());
  expect(readdirSync(folder)).toEqual([]);
});
