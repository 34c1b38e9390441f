import type { ComponentType } from 'react';

/** Signed out; signed in but kept from the data; or free to use the five tabs. */
export type Stage = 'signedOut' | 'blocked' | 'open';

export interface RouteEntry<Params> {
  /** The address after `/app/` or `monitorfiscal://`. Other params go in the query string. */
  path: string;
  /** An `import()`, so that the browser starts without this screen's code. */
  load: () => Promise<ComponentType<{ params: Params }>>;
  /** Readers for the params that are not strings. */
  parse?: Record<string, (text: string) => unknown>;
  /** When the screen can be shown. Only in `open`, unless listed. */
  stages?: Stage[];
}

export type RouteTable<Routes> = { [Name in keyof Routes]: RouteEntry<Routes[Name]> };
