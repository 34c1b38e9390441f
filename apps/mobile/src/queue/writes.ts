import {
  type CallArguments,
  type Endpoint,
  type ErrorCode,
  errorReplySchema,
  instantSchema,
  type ReplyOf,
} from '@monitor-fiscal/domain';
import * as tracking from '@monitor-fiscal/domain/tracking';
import * as z from 'zod';

const id = z.string();
/** `name` is the item's title as the user saw it, shown until the server has the write. */
const name = z.string();
const { targetRefSchema: target, ruleFieldsSchema: rule } = tracking;
const note = z.object({
  id,
  name,
  entityType: tracking.notedTypeSchema,
  entityId: id,
  text: z.string(),
});

export const writeSchema = z.discriminatedUnion('kind', [
  target.extend({ kind: z.literal('watch'), id, name }),
  target.extend({ kind: z.literal('unwatch'), name }),
  note.extend({ kind: z.literal('addNote') }),
  note.extend({ kind: z.literal('editNote') }),
  z.object({ kind: z.literal('deleteNote'), id, name, entityId: id }),
  z.object({ kind: z.literal('addRule'), id, name, rule, programId: z.string().optional() }),
  z.object({ kind: z.literal('editRule'), id, name, changes: tracking.ruleChangesSchema }),
  z.object({ kind: z.literal('deleteRule'), id, name }),
  tracking.markInboxRead.body.extend({ kind: z.literal('readAlerts'), name }),
  z.object({ kind: z.literal('support'), id, subject: z.string(), body: z.string() }),
]);
export type Write = z.infer<typeof writeSchema>;

export const queuedWriteSchema = z.object({
  /** Where it is stored. Keys sort in the order the writes were made. */
  key: z.string(),
  madeAt: instantSchema,
  write: writeSchema,
  /** Set once the server has refused it. It is then kept only for the user to see and recover. */
  refusal: errorReplySchema.shape.code.nullable(),
});
export type QueuedWrite = z.infer<typeof queuedWriteSchema>;

export type CallApi = <E extends Endpoint>(
  endpoint: E,
  input: CallArguments<E>,
) => Promise<ReplyOf<E>>;

/** Every one of these is harmless to repeat, which is what makes a lost reply safe. */
export function sendWrite(call: CallApi, write: Write): Promise<unknown> {
  if (write.kind === 'unwatch') {
    const { entityType, entityId } = write;
    return call(tracking.stopWatching, { params: { entityType, entityId } });
  }
  if (write.kind === 'readAlerts') {
    return call(tracking.markInboxRead, { body: { upTo: write.upTo, id: write.id } });
  }
  const params = { id: write.id };
  switch (write.kind) {
    case 'watch':
      return call(tracking.createWatchItem, { body: write });
    case 'addNote':
      return call(tracking.createNote, { body: write });
    case 'editNote':
      return call(tracking.updateNote, { params, body: { text: write.text } });
    case 'deleteNote':
      return call(tracking.deleteNote, { params });
    case 'addRule':
      return call(tracking.createAlertRule, { body: { ...write.rule, id: write.id } });
    case 'editRule':
      return call(tracking.updateAlertRule, { params, body: write.changes });
    case 'deleteRule':
      return call(tracking.deleteAlertRule, { params });
    case 'support':
      return call(tracking.createSupportMessage, { body: write });
  }
}

const REMOVALS: Write['kind'][] = ['unwatch', 'deleteNote', 'deleteRule'];
const CONTENT_REFUSALS: ErrorCode[] = [
  'invalid_request',
  'forbidden',
  'not_found',
  'conflict',
  'limit_reached',
  'too_large',
];

/**
 * What a failed request means for its write. `code` is undefined unless our own API answered,
 * so a proxy's or a captive portal's 404 drops nothing.
 */
export function verdictOn(write: Write, code: ErrorCode | undefined): 'done' | 'wait' | ErrorCode {
  if (code === 'not_found' && REMOVALS.includes(write.kind)) {
    return 'done';
  }
  return code && CONTENT_REFUSALS.includes(code) ? code : 'wait';
}

/** Order is kept within a lane. Support has its own, as it stays open while all else waits. */
export const laneOf = (write: Write) => (write.kind === 'support' ? 'support' : 'records');
