import { formatsFor } from '../utils/formats';
import { i18n, WORDING } from '.';

const flatten = (phrases, prefix = '') =>
  Object.entries(phrases).flatMap(([key, phrase]) =>
    typeof phrase === 'string' ? [[prefix + key, phrase]] : flatten(phrase, `${prefix}${key}.`),
  );

// A singular may spell its count out.
const blanksIn = phrase => [...new Set(phrase.match(/{{(?!count)\w+/g))].sort();
const outline = phrases =>
  Object.fromEntries(flatten(phrases).map(([key, phrase]) => [key, blanksIn(phrase)]));

test.each(Object.entries(WORDING))('%s is whole in both languages', (_, { pt, en }) => {
  expect(outline(en)).toEqual(outline(pt));
  const phrases = [...flatten(pt), ...flatten(en)];
  expect(phrases.filter(([, phrase]) => phrase.trim() === '')).toEqual([]);
  const singulars = phrases.map(([key]) => key).filter(key => key.endsWith('_one'));
  expect(Object.keys(outline(pt))).toEqual(
    expect.arrayContaining(singulars.map(key => key.replace(/_one$/, '_other'))),
  );
});

test('zero and a million take the plural in Portuguese', () => {
  expect([0, 1, 2, 1e6].map(count => i18n.t('home:attention.delayed', { count }))).toEqual([
    '0 obras passaram do prazo',
    '1 obra passou do prazo',
    '2 obras passaram do prazo',
    '1000000 obras passaram do prazo',
  ]);
});

test.each([
  [
    'pt',
    [
      'ontem às 23:30',
      'em 02/01/2027 às 23:30',
      '1º de janeiro',
      '31 de dezembro de 2026',
      '1.234,5%',
      '—',
    ],
  ],
  [
    'en',
    [
      'yesterday at 23:30',
      'on 2 Jan 2027 at 23:30',
      '1 January',
      '31 December 2026',
      '1,234.5%',
      '—',
    ],
  ],
])("dates are the town's own, in %s", (language, expected) => {
  const formats = formatsFor(language, '2027-01-06', 'America/Rio_Branco');
  expect([
    formats.moment('2027-01-06T04:30:00Z'),
    formats.when('2027-01-03T04:30:00Z'),
    formats.dayHeading('2027-01-01'),
    formats.dayHeading('2026-12-31'),
    formats.percent(1234.5),
    formats.percent(null),
  ]).toEqual(expected);
});
