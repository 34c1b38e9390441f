import { formatShortBrl } from '@monitor-fiscal/domain';
import { type ChartBar, formatMonth } from '@monitor-fiscal/domain/transfers';
import { CONTENT_WIDTH, INK, PAGE, type Sheet } from './sheet';

const PLOT_HEIGHT = 120;
const AXIS_WIDTH = 56;
export const CHART_HEIGHT = PLOT_HEIGHT + 44;
const SMALL = { size: 7.5, color: INK.muted };

/** A round step that covers the span in at most four. */
function stepFor(span: number): number {
  const quarter = Math.max(span / 4, 100);
  const power = 10 ** Math.floor(Math.log10(quarter));
  return power * ([1, 2, 5].find(factor => factor * power >= quarter) ?? 10);
}

export function drawChart(sheet: Sheet, bars: ChartBar[]): void {
  const amounts = bars.flatMap(bar => [bar.cents ?? 0, bar.previousCents ?? 0]);
  const [least, most] = [Math.min(0, ...amounts), Math.max(1, ...amounts)];
  const step = stepFor(most - least);
  const [bottom, top] = [Math.floor(least / step) * step, Math.ceil(most / step) * step];
  const plotTop = sheet.y + 6;
  const yOf = (cents: number) => plotTop + ((top - cents) / (top - bottom)) * PLOT_HEIGHT;
  const left = PAGE.margin + AXIS_WIDTH;

  for (let cents = bottom; cents <= top; cents += step) {
    sheet.rule(yOf(cents), left, cents === 0 ? INK.before : INK.rule);
    const label = cents === 0 ? '0' : formatShortBrl(cents);
    sheet.line(label, PAGE.margin, yOf(cents) - 3, AXIS_WIDTH - 6, { ...SMALL, align: 'right' });
  }

  const paired = bars.some(bar => bar.previousCents !== null);
  const slot = (CONTENT_WIDTH - AXIS_WIDTH) / bars.length;
  const width = Math.min(28, slot * (paired ? 0.34 : 0.55));
  function drawBar(cents: number | null, x: number, color: string) {
    if (cents) {
      const height = Math.max(0.75, Math.abs(yOf(cents) - yOf(0)));
      sheet.pdf.rect(x, cents > 0 ? yOf(0) - height : yOf(0), width, height).fill(color);
    }
  }
  bars.forEach(({ key, cents, previousCents }, index) => {
    const middle = left + slot * (index + 0.5);
    drawBar(previousCents, middle - width - 1, INK.before);
    drawBar(cents, paired ? middle + 1 : middle - width / 2, INK.brand);
    const label = key.length > 4 ? formatMonth(key, 'MMM/yy', 'pt') : key;
    sheet.line(label, middle - slot / 2, yOf(bottom) + 6, slot, { ...SMALL, align: 'center' });
  });

  const legend = [
    { label: 'Neste período', color: INK.brand },
    { label: 'Um ano antes', color: INK.before },
  ];
  legend.slice(0, paired ? 2 : 0).forEach(({ label, color }, index) => {
    const [x, y] = [left + index * 84, yOf(bottom) + 22];
    sheet.pdf.rect(x, y, 7, 7).fill(color);
    sheet.line(label, x + 11, y + 0.5, 70, SMALL);
  });
  sheet.y += CHART_HEIGHT;
}
