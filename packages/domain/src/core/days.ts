import { lightFormat, parseISO } from 'date-fns';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import * as z from 'zod';

/** A calendar day, `YYYY-MM-DD`. Days compare as strings and never pass through a time zone. */
export type Day = string;
/** `YYYY-MM` */
export type Month = string;
/** An instant in ISO 8601, UTC. */
export type Instant = string;
export type Clock = () => Date;

export const daySchema = z.iso
  .date('Expected a real day, written YYYY-MM-DD')
  .refine(day => day >= '1900' && day < '2200', 'Expected a day between 1900 and 2199');
export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
export const instantSchema = z.iso.datetime();
export const yearParameter = z.coerce.number().int().min(2000).max(2199);

/** The current year and the five before it. */
export const YEARS_OF_HISTORY = 6;

const twoDigits = (value: number | string) => String(value).padStart(2, '0');

export const makeMonth = (year: number, month: number): Month => `${year}-${twoDigits(month)}`;
export const makeDay = (year: number, month: number, day: number): Day =>
  `${makeMonth(year, month)}-${twoDigits(day)}`;
export const yearOf = (day: Day | Month): number => Number(day.slice(0, 4));
export const monthOf = (day: Day): Month => day.slice(0, 7);
export const monthNumberOf = (day: Day | Month): number => Number(day.slice(5, 7));

/** Midnight of that day on this device, for date pickers and date-fns. */
export const dayToLocalDate = (day: Day): Date => parseISO(day);
export const localDateToDay = (date: Date): Day => lightFormat(date, 'yyyy-MM-dd');

// `Date.parse` reads a bare day as UTC, where every day has the same length.
export const shiftDay = (day: Day, days: number): Day =>
  new Date(Date.parse(day) + days * millisecondsInDay).toISOString().slice(0, 10);

export const daysBetween = (from: Day, to: Day): number =>
  (Date.parse(to) - Date.parse(from)) / millisecondsInDay;

export function shiftMonth(month: Month, months: number): Month {
  const index = yearOf(month) * 12 + monthNumberOf(month) - 1 + months;
  return makeMonth(Math.floor(index / 12), (index % 12) + 1);
}

export const firstDayOf = (month: Month): Day => `${month}-01`;
export const lastDayOf = (month: Month): Day => shiftDay(firstDayOf(shiftMonth(month, 1)), -1);

/** Newest first. */
export const historyYears = (today: Day): number[] =>
  Array.from({ length: YEARS_OF_HISTORY }, (_, age) => yearOf(today) - age);

/** Reads `31/12/2026`, `1/2/2026` or `2026-12-31`. A day that does not exist is null. */
export function parseDay(text: string): Day | null {
  const trimmed = text.trim();
  const match = /^(\d{1,2})[/.-](\d{1,2})[/.-](\d{4})$/.exec(trimmed);
  const day = match ? makeDay(Number(match[3]), Number(match[2]), Number(match[1])) : trimmed;
  return daySchema.safeParse(day).success ? day : null;
}

/** As the sources write them. */
export const MONTH_ABBREVIATIONS = 'JAN FEV MAR ABR MAI JUN JUL AGO SET OUT NOV DEZ'.split(' ');

/** 1 for `JAN`, and null for what is no month. */
export const monthOfAbbreviation = (text: string): number | null =>
  MONTH_ABBREVIATIONS.indexOf(text.toUpperCase()) + 1 || null;

/** `31/12/2026` */
export const formatBrazilianDay = (day: Day): string => day.split('-').reverse().join('/');

function calendarOf(timeZone: string): (instant: Date) => Day {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  // Formatting is slow, every request asks, and a day only ever changes on the minute.
  let last = { minute: NaN, day: '' };
  return instant => {
    const minute = Math.floor(instant.getTime() / millisecondsInMinute);
    if (minute !== last.minute) {
      const [month, day, year] = format.format(instant).split('/');
      last = { minute, day: `${year}-${month}-${day}` };
    }
    return last.day;
  };
}

const calendars = new Map<string, (instant: Date) => Day>();

/** The day it is in that time zone at that instant. */
export function dayIn(timeZone: string, instant: Date): Day {
  const calendar = calendars.get(timeZone) ?? calendarOf(timeZone);
  calendars.set(timeZone, calendar);
  return calendar(instant);
}
