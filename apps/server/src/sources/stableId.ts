import { v5 } from 'uuid';

// Notes and watch items point at these ids: the namespace and each source's key never change.
const NAMESPACE = '0b6f4f0e-6c1d-4b53-9d57-5a1f3f0c7e21';

/** The same natural key always gives the same id. Start it with the source and the town. */
export const stableId = (...naturalKey: (string | number)[]): string =>
  v5(JSON.stringify(naturalKey), NAMESPACE);
