import { ChartFrame, type ChartProps } from './ChartFrame';
import { Lines } from './Lines';
import type { Series } from './series';

interface Props extends ChartProps {
  lines: readonly Series[];
  unit?: 'brl' | 'pct';
  positions?: readonly number[];
}

export function TrendChart({ lines, ...frame }: Props) {
  return (
    <ChartFrame {...frame} series={lines}>
      {plot => <Lines lines={lines} plot={plot} />}
    </ChartFrame>
  );
}
