import type { Cents, Day, SourceId } from '@monitor-fiscal/domain';
import type { Db } from '../database/transaction';
import type {
  ByTown,
  NationalSource,
  ReadContext,
  Reading,
  ReferenceSource,
  Town,
  TownRequest,
  TownSource,
} from '../sources/source';

export interface StoreContext {
  /** Under the jobs role, which sees every town: filter by `town.id`. */
  db: Db;
  town: Town;
  sourceId: SourceId;
  year: number;
  today: Day;
  now: Date;
}

/** Ids of the rows that a store saw for the first time. */
export interface Arrivals {
  transferIds?: string[];
  amendmentPaymentIds?: string[];
}

/** Makes the tables match one reading, writing only what differs. Throwing changes nothing. */
export type Store<Item> = (records: Item[], context: StoreContext) => Promise<Arrivals | void>;

/** What staff are told of one reading. */
export interface SliceReport extends Pick<Reading<unknown>, 'warnings' | 'unknown'> {
  /** Undefined when the source had nothing new. */
  recordCount?: number;
  /** Of a source of transfers, the part that members see in the town's totals. */
  counted?: { count: number; cents: Cents };
}

/** A reading with its record type hidden, so that one run serves every source. */
export interface PendingSlice extends SliceReport, Omit<Reading<unknown>, 'records'> {
  partial?: boolean;
  store(context: StoreContext): Promise<Arrivals | void>;
}

export const reportOf = ({
  recordCount,
  counted,
  warnings,
  unknown,
}: PendingSlice): SliceReport => ({
  recordCount,
  counted,
  warnings,
  unknown,
});

export interface ConnectorResult {
  slices: ByTown<PendingSlice>;
  /** Stores what belongs to no town. */
  storeShared?(db: Db): Promise<void>;
}

type PlainRequest = Omit<TownRequest, 'hints'>;
/** Runs a query before the reading starts. */
export type LookUp = <T>(query: (db: Db) => Promise<T>) => Promise<T>;

/** A source joined to the code that stores its records. */
export interface Connector {
  id: SourceId;
  yearly: boolean;
  /** Whether one reading serves all towns. */
  national: boolean;
  read(requests: PlainRequest[], context: ReadContext, lookUp: LookUp): Promise<ConnectorResult>;
}

/** A source whose `Hints` is not `undefined` must say how to look them up. */
type HintsLoader<Hints> = undefined extends Hints
  ? [loadHints?: (db: Db, town: Town) => Promise<Hints>]
  : [loadHints: (db: Db, town: Town) => Promise<Hints>];

function toSlice<Item>({ records, ...rest }: Reading<Item>, store: Store<Item>): PendingSlice {
  return records === 'unchanged'
    ? { ...rest, store: async () => undefined }
    : { ...rest, recordCount: records.length, store: where => store(records, where) };
}

export function connectNational<Item, Hints = undefined>(
  source: NationalSource<Item, Hints>,
  store: Store<Item>,
  ...[loadHints]: HintsLoader<Hints>
): Connector {
  return {
    id: source.id,
    yearly: source.yearly,
    national: true,
    async read(requests, context, lookUp) {
      const hinted: TownRequest<Hints>[] = [];
      for (const request of requests) {
        const hints = loadHints && (await lookUp(db => loadHints(db, request.town)));
        hinted.push({ ...request, hints: hints as Hints });
      }
      const readings = await source.read(hinted, context);
      function get(townId: string) {
        const reading = readings.get(townId);
        return reading && toSlice(reading, store);
      }
      return { slices: { get } };
    },
  };
}

export function connectTown<Item, Hints = undefined>(
  source: TownSource<Item, Hints>,
  store: Store<Item>,
  ...hintsLoader: HintsLoader<Hints>
): Connector {
  async function read(requests: TownRequest<Hints>[], context: ReadContext) {
    const readings = new Map<string, Reading<Item>>();
    for (const request of requests) {
      readings.set(request.town.id, await source.read(request, context));
    }
    return readings;
  }
  return { ...connectNational({ ...source, read }, store, ...hintsLoader), national: false };
}

export function connectReference<Item>(
  source: ReferenceSource<Item>,
  store: (records: Item[], db: Db) => Promise<void>,
): Connector {
  return {
    id: source.id,
    yearly: false,
    national: true,
    async read(requests, context) {
      const records = await source.read(context);
      const slice = { recordCount: records.length, store: async () => undefined };
      return {
        slices: new Map(requests.map(({ town }) => [town.id, slice])),
        storeShared: db => store(records, db),
      };
    },
  };
}
