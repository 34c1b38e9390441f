import { expect, test } from 'vitest';
import { makeDay } from '../core';
import { flagInstalments } from './rule';

const SAMU = { programId: '62079', program: 'SAMU 192', instalmentCount: 12 };
const MEALS = { programId: 'fnde:pnae', program: 'ALIMENTAÇÃO ESCOLAR', instalmentCount: null };

const paid = (number, reais, date = makeDay(2026, number, 10), program = SAMU) => ({
  ...program,
  id: `${date} ${number}`,
  fund: 'health',
  date,
  amountCents: reais * 100,
  instalmentYear: 2026,
  instalmentNumber: number,
});
const monthly = (amounts, program = SAMU, firstMonth = 1) =>
  amounts.map((reais, index) =>
    paid(index + 1, reais, makeDay(2026, index + firstMonth, 10), program),
  );
const USUAL = [9000, 9000, 9000, 9000];

function keysOn(today, payments, { withheld = [], ...known } = {}) {
  const coverage = { upTo: today, isFresh: true, yearsRead: [2026, 2027], ...known };
  return flagInstalments({ payments, withheld, coverage }, today).map(flag => flag.key);
}

test('an instalment is late after its grace, until it comes or is old news', () => {
  expect(keysOn('2026-05-22', monthly(USUAL))).toEqual([]);
  expect(keysOn('2026-05-23', monthly(USUAL))).toEqual(['late:62079:2026:5']);
  expect(keysOn('2026-05-25', [...monthly(USUAL), paid(5, 9000, '2026-05-24')])).toEqual([]);
  expect(keysOn('2026-07-15', monthly(USUAL))).toEqual([]);
});

test.each([
  ['the source is stale', { isFresh: false }],
  ['its data stops too early', { upTo: '2026-05-15' }],
  ['the year is unread', { yearsRead: [2025] }],
  ['it was withheld whole', { withheld: [paid(5, 9000)] }],
])('nothing is late when %s', (_, known) => {
  expect(keysOn('2026-05-30', monthly(USUAL), known)).toEqual([]);
});

test('nothing is late when the program went on under another id, or has no habit yet', () => {
  const renumbered = paid(5, 9000, '2026-05-10', { ...SAMU, programId: '70000' });
  expect(keysOn('2026-05-30', [...monthly(USUAL), renumbered])).toEqual([]);
  expect(keysOn('2026-03-30', monthly([9000, 9000]))).toEqual([]);
});

test('a short instalment settles first, and its flag ends when the rest arrives', () => {
  const payments = [...monthly([...USUAL, 7000]), paid(5, 2000, '2026-05-28')];
  expect(keysOn('2026-05-14', payments)).toEqual([]);
  expect(keysOn('2026-05-15', payments)).toEqual(['short:62079:2026:5']);
  expect(keysOn('2026-05-28', payments)).toEqual([]);
});

test('a new level is one flag, which ends with its third instalment', () => {
  const payments = monthly([...USUAL, 7000, 7000]);
  expect(keysOn('2026-06-20', payments)).toEqual(['short:62079:2026:5']);
  expect(keysOn('2026-07-08', [...payments, paid(7, 7000, '2026-07-02')])).toEqual([]);
});

test('programs that vary by nature are left alone', () => {
  expect(keysOn('2026-05-20', monthly([9000, 12000, 7000, 10500, 7500]))).toEqual([]);
  expect(
    keysOn('2026-06-30', monthly([...USUAL, 10], { ...SAMU, program: 'FAEC - NEFROLOGIA' })),
  ).toEqual([]);
});

test('school meals are not missed from October to the next February', () => {
  const year = monthly([...USUAL, ...USUAL], MEALS, 2);
  for (const day of ['2026-10-30', '2026-12-15', '2027-03-15']) {
    expect(keysOn(day, year)).toEqual([]);
  }
  expect(keysOn('2026-09-30', year.slice(0, 7))).toEqual(['late:fnde:pnae:2026:8']);
});
