import { sumCents } from '@monitor-fiscal/domain';
import type { TransferRecord } from '@monitor-fiscal/domain/payments';
import type { TransferReading } from '../../sources/payments';
import type { ReadContext, TownRequest } from '../../sources/source';
import type { Connector, ConnectorResult, LookUp, PendingSlice } from '../connector';
import { isCounted } from './store';

type PreparedYear = TransferReading &
  Pick<PendingSlice, 'store'> &
  Pick<ConnectorResult, 'storeShared'>;

type ReadYear = (
  request: Omit<TownRequest, 'hints'>,
  context: ReadContext,
  lookUp: LookUp,
) => Promise<PreparedYear>;

/** For sources whose reading is more than a list: it also has payees, codes or withheld amounts. */
export function connectTransfers(id: TransferRecord['sourceId'], readYear: ReadYear): Connector {
  return {
    id,
    yearly: true,
    national: false,
    async read(requests, context, lookUp) {
      const slices = new Map<string, PendingSlice>();
      let storeShared: ConnectorResult['storeShared'];
      for (const request of requests) {
        const year = await readYear(request, context, lookUp);
        const { dataUpTo, memo, warnings, partial, unknown, store, transfers } = year;
        const counted = transfers.filter(isCounted);
        slices.set(request.town.id, {
          dataUpTo,
          memo,
          warnings,
          partial,
          unknown,
          store,
          recordCount: year.recordCount ?? transfers.length,
          counted: { count: counted.length, cents: sumCents(counted, each => each.amountCents) },
        });
        storeShared ??= year.storeShared;
      }
      return { slices, storeShared };
    },
  };
}
