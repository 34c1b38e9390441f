import { fireEvent, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { ColumnChart, DonutChart, ExecutionRing } from '.';
import { scaleFor, ticksOf } from './scale';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const drawColumns = values =>
  render(
    <ColumnChart
      title="Por mês"
      columns={values.map((_, index) => ({ label: `m${index}` }))}
      bars={[{ label: 'Total', tone: 'primary', values }]}
    />,
  );

test('the axis holds zero and every value in a few whole steps', () => {
  const amounts = fc.array(fc.option(fc.integer({ min: -1e13, max: 1e13 })), { maxLength: 12 });
  fc.assert(
    fc.property(amounts, values => {
      const ticks = ticksOf(scaleFor(values, 100));
      expect(ticks[0]).toBeGreaterThanOrEqual(Math.max(0, ...values));
      expect(ticks.at(-1)).toBeLessThanOrEqual(Math.min(0, ...values));
      expect(ticks.length).toBeLessThanOrEqual(6);
      expect(ticks.every(Number.isInteger)).toBe(true);
    }),
    { seed: 5 },
  );
});

test.each([
  ['one value', [400_00], ['R$ 400', 'R$ 0']],
  ['all zeros', [0, 0], ['R$ 1', 'R$ 0']],
  ['negatives', [-2000_00, 2000_00], ['R$ 2 mil', '-R$ 2 mil']],
  ['billions', [4e11, 1], ['R$ 4 bi', 'R$ 1 bi']],
])('a chart of %s has an axis in reais', async (_, values, labels) => {
  await drawColumns(values);
  for (const label of labels) {
    expect(screen.getByText(label, { includeHiddenElements: true })).toBeTruthy();
  }
});

test('values are told on a tap and to screen readers, and an unknown one is not zero', async () => {
  await drawColumns([1234_56, null]);
  const chart = screen.getByLabelText('Por mês. m0: Total R$ 1.234,56; m1: Total Não informado');
  await fireEvent.press(chart, { nativeEvent: { locationX: 10 } });
  expect(screen.getByText('R$ 1.234,56')).toBeOnTheScreen();
  await fireEvent.press(screen.getByLabelText('Próximo valor'));
  expect(screen.getByText('Não informado')).toBeOnTheScreen();
});

test('a donut gives no shares beside a negative part', async () => {
  await render(
    <DonutChart
      title="Partes"
      slices={[
        { label: 'A', cents: 300 },
        { label: 'B', cents: -100 },
      ]}
    />,
  );
  expect(screen.getByText('-R$ 1,00')).toBeOnTheScreen();
  expect(screen.queryByText(/%/)).toBeNull();
});

test('execution above 100% is shown as it is', async () => {
  await render(<ExecutionRing pct={112.5} label="Execução" />);
  expect(screen.getByRole('img', { name: 'Execução: 112,5%' })).toBeOnTheScreen();
});
