import { constants, deflateRawSync, inflateRawSync } from 'node:zlib';

// One town has too few items to compress well, so neighbours in the list share their packs.
const TOWNS_PER_SHELF = 100;
const ITEMS_PER_PACK = 100;

type Owned<Item> = [townId: string, item: Item];

interface Shelf<Item> {
  packs: string[];
  loose: Owned<Item>[];
}

// Held as Latin-1 text, since each Buffer from zlib would keep its whole 16 KiB slab alive.
const pack = (items: unknown) =>
  deflateRawSync(JSON.stringify(items), { level: constants.Z_BEST_SPEED }).toString('latin1');

const unpack = <Item>(packed: string) =>
  JSON.parse(inflateRawSync(Buffer.from(packed, 'latin1')).toString()) as Owned<Item>[];

/** A list of JSON values for each town, held compressed. Read towns in the order they were given. */
export class PackedLists<Item> {
  private readonly shelves = new Map<string, Shelf<Item>>();
  private opened?: { shelf: Shelf<Item>; items: Owned<Item>[] };

  constructor(townIds: string[]) {
    for (let start = 0; start < townIds.length; start += TOWNS_PER_SHELF) {
      const shelf: Shelf<Item> = { packs: [], loose: [] };
      townIds.slice(start, start + TOWNS_PER_SHELF).forEach(id => this.shelves.set(id, shelf));
    }
  }

  has = (townId: string): boolean => this.shelves.has(townId);

  add(townId: string, item: Item): void {
    const shelf = this.shelfOf(townId);
    this.opened = undefined;
    if (shelf.loose.push([townId, item]) === ITEMS_PER_PACK) {
      shelf.packs.push(pack(shelf.loose.splice(0)));
    }
  }

  listOf(townId: string): Item[] {
    const shelf = this.shelfOf(townId);
    if (this.opened?.shelf !== shelf) {
      this.opened = { shelf, items: [...shelf.packs.flatMap(unpack<Item>), ...shelf.loose] };
    }
    return this.opened.items.filter(([owner]) => owner === townId).map(([, item]) => item);
  }

  private shelfOf(townId: string): Shelf<Item> {
    const shelf = this.shelves.get(townId);
    if (!shelf) {
      throw new RangeError(`${townId} is not one of the towns being read`);
    }
    return shelf;
  }
}
