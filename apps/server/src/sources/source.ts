import type { Day, Instant, SourceId } from '@monitor-fiscal/domain';
import type { SourceClient } from './client';

export interface Town {
  /** The 7-digit IBGE code. */
  id: string;
  name: string;
  state: string;
  /** The city hall's, 14 characters with no punctuation. */
  cnpj: string;
  timeZone: string;
}

/** What the last stored reading of one year left behind. */
export interface PastReading {
  year: number;
  readAt: Instant;
  recordCount: number;
  memo: unknown;
}

/** One town's share of one reading. `Hints` is whatever its connector looked up for it. */
export interface TownRequest<Hints = undefined> {
  town: Town;
  /** Undefined when this year was never stored. */
  last: PastReading | undefined;
  hints: Hints;
}

export interface ReadContext {
  client: SourceClient;
  /** The year to read. A source that has no years gets the current one. */
  year: number;
  /** In the town's time zone; in Brasília's for a national source. */
  today: Day;
  now: Date;
}

export interface Reading<Item> {
  /** Everything the source holds for that town and year. Empty after not being so is a failure. */
  records: Item[] | 'unchanged';
  /** The source's own cut-off, where it states one. */
  dataUpTo?: Day;
  /** JSON to hand back next time, such as an ETag. Left out, the last one stays. */
  memo?: unknown;
  /** For staff: what looks wrong or was left out, without failing the reading. */
  warnings?: string[];
  /** Empty, and not to be believed: the year is left unread rather than stored as zero. */
  unknown?: boolean;
}

interface SourceBase {
  id: SourceId;
  /** Read and stored one year at a time, newest first. Otherwise all at once. */
  yearly: boolean;
}

/** Asked about one town at a time. */
export interface TownSource<Item, Hints = undefined> extends SourceBase {
  read(request: TownRequest<Hints>, context: ReadContext): Promise<Reading<Item>>;
}

/** Only asked one town at a time, so a large result can be built a town at a time too. */
export interface ByTown<Value> {
  get(townId: string): Value | undefined;
}

/** One download serves every town. The result has a reading for each town's id. */
export interface NationalSource<Item, Hints = undefined> extends SourceBase {
  read(requests: TownRequest<Hints>[], context: ReadContext): Promise<ByTown<Reading<Item>>>;
}

/** Its records belong to no town. */
export interface ReferenceSource<Item> {
  id: SourceId;
  read(context: ReadContext): Promise<Item[]>;
}
