import { type Cents, type Day, sumCents } from '../core';
import type { TransferRecord } from '../payments';
import { type Calendar, calendarOf } from './calendars';

export type Payment = Pick<
  TransferRecord,
  | 'id'
  | 'fund'
  | 'programId'
  | 'program'
  | 'date'
  | 'amountCents'
  | 'instalmentYear'
  | 'instalmentNumber'
  | 'instalmentCount'
>;

export interface Place {
  year: number;
  number: number;
}

/** Everything paid towards one instalment, on whatever days. */
export interface Instalment extends Place {
  cents: Cents;
  parts: number;
  firstPaidOn: Day;
  lastPayment: Payment;
}

/** One steady program's instalments, in the order in which they are owed. */
export interface Series {
  calendar: Calendar;
  /** It carries the program's current name. */
  newest: Payment;
  instalments: Instalment[];
}

function groupBy<Item>(items: Item[], keyOf: (item: Item) => string): [Item, ...Item[]][] {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return [...groups.values()];
}

const lastOf = <Item>(items: [Item, ...Item[]]): Item => items[items.length - 1] ?? items[0];

function toInstalments(payments: Payment[]): Instalment[] {
  return groupBy(payments, each => `${each.instalmentYear}/${each.instalmentNumber}`)
    .flatMap(parts => {
      const [{ instalmentYear: year, instalmentNumber: number, date: firstPaidOn }] = parts;
      const cents = sumCents(parts, part => part.amountCents);
      return year === null || number === null
        ? []
        : [{ year, number, cents, firstPaidOn, parts: parts.length, lastPayment: lastOf(parts) }];
    })
    .sort((a, b) => a.year - b.year || a.number - b.number);
}

export function steadySeries(payments: Payment[]): Series[] {
  const orderOf = ({ date, id }: Payment) => date + id;
  const ordered = [...payments].sort((a, b) => (orderOf(a) < orderOf(b) ? -1 : 1));
  return groupBy(ordered, payment => payment.programId).flatMap(own => {
    const calendar = calendarOf(own.find(each => each.instalmentCount === 12) ?? own[0]);
    if (!calendar) {
      return [];
    }
    // `02/03` is the second part of something else, and not February's twelfth.
    const regular = own.filter(each => (each.instalmentCount ?? calendar.count) === calendar.count);
    return [{ calendar, newest: lastOf(own), instalments: toInstalments(regular) }];
  });
}

export const placeAfter = ({ year, number }: Place, { count }: Calendar): Place =>
  number < count ? { year, number: number + 1 } : { year: year + 1, number: 1 };

export const isAt = (a: Place, b: Place) => a.year === b.year && a.number === b.number;

const COMPARED_INSTALMENTS = 5;

/** The few instalments before `index`, by which one of that year is judged. */
export const instalmentsBefore = ({ calendar, instalments }: Series, index: number, year: number) =>
  instalments
    .slice(Math.max(0, index - COMPARED_INSTALMENTS), index)
    .filter(each => !calendar.resetsYearly || each.year === year);

/** Fewer instalments than this make no habit. */
export const MIN_INSTALMENTS = 3;

/** Of an even number, the lower middle one: the usual amount is always one that was really paid. */
export const median = (values: number[]): number =>
  [...values].sort((a, b) => a - b)[Math.floor((values.length - 1) / 2)] ?? 0;

export const usualCents = (instalments: Instalment[]): Cents =>
  median(instalments.map(each => each.cents));
