import { SCOPE_OF_PAYEE_CLASS } from '@monitor-fiscal/domain/payments';
import { type FndeReading, readFnde } from '../../sources/fnde';
import type { StoreContext } from '../connector';
import { connectTransfers } from './connect';
import { readStaffClasses, storePayees } from './payees';
import { storeTransfers } from './store';

async function storeFnde({ payees, transfers, cnpjsRead }: FndeReading, where: StoreContext) {
  // A reading takes minutes, and staff may have corrected a class since it began.
  const classes = await storePayees(where.db, where.town.id, payees);
  const classed = transfers.map(transfer => {
    const payeeClass = classes.get(transfer.payeeCnpj ?? '');
    return payeeClass ? { ...transfer, scope: SCOPE_OF_PAYEE_CLASS[payeeClass] } : transfer;
  });
  return storeTransfers(classed, where, stored => cnpjsRead.has(stored.payeeCnpj ?? ''));
}

export const fndeConnector = connectTransfers('fnde', async (request, context, lookUp) => {
  const hints = await lookUp(db => readStaffClasses(db, request.town.id));
  const reading = await readFnde({ ...request, hints }, context);
  return { ...reading, store: where => storeFnde(reading, where) };
});
