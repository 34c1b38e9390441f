import type { Db } from '../../database/transaction';
import { SourceFailure } from '../../sources/failure';
import { readFundeb } from '../../sources/fundeb';
import { readSiafiCodes } from '../../sources/fundeb/siafiCodes';
import type { ReadContext, Town } from '../../sources/source';
import { inBatches } from '../changes';
import type { LookUp } from '../connector';
import { connectTransfers } from './connect';
import { storeTransfers } from './store';

/** In one order everywhere, so that two workers storing them at once cannot deadlock. */
function storeSiafiCodes(db: Db, codes: Map<string, string>) {
  const rows = [...codes].sort().map(([ibgeCode, siafiCode]) => ({ ibgeCode, siafiCode }));
  return inBatches(rows, batch =>
    db
      .insertInto('siafiCodes')
      .values(batch)
      .onConflict(conflict => conflict.doNothing())
      .execute(),
  );
}

/** Codes never change, so the national file is downloaded only for a town we hold no code for. */
async function findSiafiCode(town: Town, { client }: ReadContext, lookUp: LookUp) {
  const stored = await lookUp(db =>
    db
      .selectFrom('siafiCodes')
      .select('siafiCode')
      .where('ibgeCode', '=', town.id)
      .executeTakeFirst(),
  );
  if (stored) {
    return { siafiCode: stored.siafiCode };
  }
  const codes = await readSiafiCodes(client);
  const siafiCode = codes.get(town.id);
  if (!siafiCode) {
    // No other year would fare better, and `unreachable` ends the run.
    throw new SourceFailure('unreachable', `The CAUC file has no SIAFI code for ${town.id}`);
  }
  return { siafiCode, storeShared: (db: Db) => storeSiafiCodes(db, codes) };
}

export const fundebConnector = connectTransfers('fundeb', async (request, context, lookUp) => {
  const { siafiCode, storeShared } = await findSiafiCode(request.town, context, lookUp);
  const reading = await readFundeb({ ...request, hints: siafiCode }, context);
  return { ...reading, storeShared, store: where => storeTransfers(reading.transfers, where) };
});
