import { randomUUID } from 'node:crypto';

/** Makes one of each user record on the loaded town, and resolves to every id a route can take. */
export async function oneOfEachRecord(app, member) {
  const firstOf = async url => (await member.get(url)).body.items[0];
  const create = async (url, body) => {
    const reply = await member.post(url, body);
    if (reply.status !== 201) {
      throw new Error(`${url}: ${JSON.stringify(reply.body)}`);
    }
    return reply.body.id;
  };

  const [transfer, amendment, indicator] = await Promise.all(
    ['/transfers', '/amendments', '/indicators'].map(firstOf),
  );
  const work = await firstOf('/works?status=delayed');
  const target = { entityType: 'work', entityId: work.id };
  const own = {
    watch: await create('/watch', target),
    note: await create('/notes', { ...target, text: 'nota confidencial' }),
    rule: await create('/alert-rules', {
      ...target,
      scope: 'item',
      condition: 'pct_below',
      threshold: 100,
    }),
    support: await create('/support-messages', { subject: 'assunto confidencial', body: 'texto' }),
    invite: await create('/org/members', { email: `confidencial-${randomUUID()}@teste.example` }),
    member: member.id,
  };
  await app.ingest(work.system === 'health_works' ? 'sismob' : 'caixa-works');
  own.alert = (await firstOf('/alert-events')).id;
  return {
    own,
    official: {
      transfer: transfer.id,
      amendment: amendment.id,
      indicator: indicator.id,
      work: work.id,
    },
    programId: transfer.programId,
  };
}
