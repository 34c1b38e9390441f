import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { overlayNotesOn, withWaitingWrites } from '../apps/mobile/src/queue/overlays';
import { startInstallation } from '../apps/server/testing/installation';
import { trackedTown } from '../apps/server/testing/tracking';
import { startPhone } from './harness/queuePhone';

// The app's real queue against the real server, with no browser in between.

let app;
beforeAll(async () => {
  app = await startInstallation();
});
afterAll(() => app.close());

/** What a user can do, each also changing `meant`, the state that the server must end in. */
function userActions(works, meant) {
  const pick = (records, choice) => [...records.keys()][choice % records.size];
  const on = choice => ({ entityType: 'work', entityId: works[choice % works.length] });
  return {
    toggleWatch(choice) {
      const { entityId } = on(choice);
      const kind = meant.watched.delete(entityId) ? 'unwatch' : 'watch';
      if (kind === 'watch') {
        meant.watched.add(entityId);
      }
      return { kind, id: randomUUID(), ...on(choice) };
    },
    addNote(choice) {
      const id = randomUUID();
      meant.notes.set(id, `nota ${choice}`);
      return { kind: 'addNote', id, text: `nota ${choice}`, ...on(0) };
    },
    editNote(choice) {
      const id = pick(meant.notes, choice);
      const text = `revista ${choice}`;
      return id && meant.notes.set(id, text) && { kind: 'editNote', id, text, ...on(0) };
    },
    deleteNote(choice) {
      const id = pick(meant.notes, choice);
      return meant.notes.delete(id) && { kind: 'deleteNote', id, ...on(0) };
    },
    noteOnNothing(choice) {
      meant.refused.push(`perdida ${choice}`);
      const target = { entityType: 'work', entityId: randomUUID() };
      return { kind: 'addNote', id: randomUUID(), text: `perdida ${choice}`, ...target };
    },
    addRule(threshold) {
      const id = randomUUID();
      meant.rules.set(id, threshold);
      const rule = { scope: 'item', condition: 'pct_below', enabled: true, threshold };
      return { kind: 'addRule', id, rule: { ...rule, ...on(threshold) } };
    },
    editRule(threshold) {
      const id = pick(meant.rules, threshold);
      return (
        id && meant.rules.set(id, threshold) && { kind: 'editRule', id, changes: { threshold } }
      );
    },
    deleteRule(choice) {
      const id = pick(meant.rules, choice);
      return meant.rules.delete(id) && { kind: 'deleteRule', id };
    },
    support(choice) {
      const id = randomUUID();
      meant.messages.set(id, `texto ${choice}`);
      return { kind: 'support', id, subject: 'Ajuda', body: `texto ${choice}` };
    },
  };
}

const FAULTS = ['offline', 'lostReply', 'killed', 'expired', 'inactive', 'error', 'busy', 'portal'];
const step = fc.record({
  action: fc.constantFrom(...Object.keys(userActions([], {})), 'restart', 'retry'),
  choice: fc.nat(100),
  faults: fc.array(fc.constantFrom(null, ...FAULTS), { maxLength: 3 }),
  waits: fc.boolean(),
});

test('whatever goes wrong on the way, the server ends with what the user meant', async () => {
  const faultsMet = new Set();
  const property = fc.asyncProperty(fc.array(step, { maxLength: 25, size: 'max' }), async steps => {
    const { member, add } = await trackedTown(app);
    const works = [await add('works'), await add('works')];
    const meant = {
      watched: new Set(),
      notes: new Map(),
      rules: new Map(),
      messages: new Map(),
      refused: [],
    };
    const actions = userActions(works, meant);
    const phone = startPhone(app, member, fault => faultsMet.add(fault));

    for (const { action, choice, faults, waits } of steps) {
      phone.faults.push(...faults);
      const write = actions[action]?.(choice);
      if (write) {
        await phone.add({ name: 'UBS', ...write });
      } else if (action === 'restart') {
        await phone.restart();
      }
      if (waits || action === 'retry') {
        await phone.flush();
      }
    }
    phone.faults.length = 0;
    await phone.settle();

    const held = async (path, field) =>
      new Map((await member.get(path)).body.items.map(item => [item.id, item[field]]));
    expect({
      watched: new Set((await held('/watch', 'entityId')).values()),
      notes: await held('/notes', 'text'),
      rules: await held('/alert-rules', 'threshold'),
      messages: await held('/support-messages', 'body'),
      refused: phone.entries.map(entry => entry.refusal && entry.write.text),
    }).toEqual(meant);
  });
  await fc.assert(property, { seed: 7, numRuns: 40 });
  expect([...faultsMet].sort()).toEqual([...FAULTS].sort());
});

async function phoneWithNote() {
  const { member, add, endSubscription } = await trackedTown(app);
  const target = { entityType: 'work', entityId: await add('works'), name: 'UBS' };
  const note = { kind: 'addNote', id: randomUUID(), text: 'Cobrar a medição', ...target };
  return { member, endSubscription, note, phone: startPhone(app, member) };
}

test('during a lapse support goes ahead, and the rest is shown and waits for the renewal', async () => {
  const { member, endSubscription, note, phone } = await phoneWithNote();
  await endSubscription('2026-01-01');
  await phone.add(note);
  await phone.add({ kind: 'support', id: randomUUID(), subject: 'Renovar', body: 'Por favor' });
  await phone.flush();
  expect((await member.get('/support-messages')).body.items).toHaveLength(1);
  expect(withWaitingWrites([], phone.entries, overlayNotesOn(note.entityId), member)).toMatchObject(
    [{ text: note.text, waiting: true }],
  );

  await endSubscription('2028-01-01');
  await phone.fireRetryTimer();
  expect((await member.get('/notes')).body.items).toMatchObject([{ text: note.text }]);
});

test('a write that the device cannot store is rejected, and never sent', async () => {
  const { member, note, phone } = await phoneWithNote();
  phone.storage.setItem = () => Promise.reject(new Error('Disk full'));
  await expect(phone.add(note)).rejects.toThrow('Disk full');
  await phone.flush();
  expect([phone.entries, (await member.get('/notes')).body.items]).toEqual([[], []]);
});

test("a damaged entry and another member's writes are left alone", async () => {
  const { member, note, phone } = await phoneWithNote();
  phone.faults.push('offline', 'offline');
  await phone.add(note);
  await phone.flush();
  await phone.storage.setItem(`writes:${member.id}:0`, '{"half');

  const colleague = await app.addMember(member.orgId);
  await startPhone(app, colleague, undefined, phone.storage).flush();
  expect((await member.get('/notes')).body.items).toEqual([]);

  await phone.restart();
  await phone.settle();
  expect((await member.get('/notes')).body.items).toMatchObject([{ memberId: member.id }]);
});
