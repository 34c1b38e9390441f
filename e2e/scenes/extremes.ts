import { see, tap } from '../harness/gestures';
import { editing } from '../harness/replies';
import type { Scene } from '../harness/scene';

function multiplyCents(value, factor) {
  for (const [key, inner] of Object.entries(value ?? {})) {
    if (typeof inner === 'object') {
      multiplyCents(inner, factor);
    } else if (/cents$/i.test(key)) {
      value[key] *= factor;
    }
  }
}

/** The budget of the country's largest town, under its longest name. */
const asHugeTown =
  (...paths) =>
  page =>
    Promise.all([
      editing('/me', me => (me.municipality.name = 'Vila Bela da Santíssima Trindade'))(page),
      ...paths.map(path => editing(path, json => multiplyCents(json, 577))(page)),
    ]);

const chartOf = (name, centsOf): Scene => ({
  name: `extreme-chart-${name}`,
  path: 'transfers',
  prepare: editing('/transfers/summary', ({ months }) =>
    months.forEach((month, index) =>
      Object.assign(month, { cents: centsOf(index), previousCents: null }),
    ),
  ),
  reach: page => see(page, 'Neste período'),
});

export const scenes: Scene[] = [
  { name: 'extreme-home', prepare: asHugeTown('/home'), reach: page => tap(page, /valor exato/) },
  {
    name: 'extreme-transfers',
    path: 'transfers?fund=health&period=last30Days',
    prepare: asHugeTown('/transfers', '/transfers/summary'),
    reach: page => see(page, 'Neste período'),
  },
  {
    name: 'extreme-fiscal',
    path: 'fiscal',
    prepare: asHugeTown('/fiscal/summary'),
    reach: page => tap(page, /^Mês a mês/),
  },
  chartOf('one-value', index => (index === 0 ? 1 : null)),
  chartOf('zeros', () => 0),
  chartOf('negatives', index => -(index + 1) * 1_234_56),
];
