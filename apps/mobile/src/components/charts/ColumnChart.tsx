import { BarChart } from 'react-native-gifted-charts';
import { tones } from '../../theme';
import { styles } from './Chart.styles';
import { ChartFrame, type ChartProps } from './ChartFrame';
import { Decoration } from './Decoration';
import { Lines } from './Lines';
import type { Scale } from './scale';
import { type Plot, PLOT_HEIGHT, type Series } from './series';

interface Props extends ChartProps {
  /** One series of cents, or two side by side. */
  bars: readonly Series[];
  line?: Series;
}

const WIDEST_BAR = 28;
/** gifted-charts keeps room above the plot. Fixing its size lines the bars up with our axes. */
const HEADROOM = 10;

function Bars({ bars, plot, scale }: { bars: readonly Series[]; plot: Plot; scale: Scale }) {
  const slot = plot.width / plot.centres.length;
  const barWidth = Math.min((slot * 0.72) / bars.length, WIDEST_BAR);
  const gap = slot - barWidth * bars.length;
  const stepHeight = PLOT_HEIGHT / (scale.above + scale.below);
  const data = plot.centres.flatMap((_, column) =>
    bars.map(({ values, tone }, index) => {
      const value = values[column] ?? 0;
      return {
        value: value / scale.step,
        frontColor: value === 0 ? 'transparent' : tones[value < 0 ? 'bad' : tone].fill,
        spacing: index === bars.length - 1 ? gap : 0,
      };
    }),
  );
  return (
    <Decoration style={[styles.layer, { top: -HEADROOM, left: gap / 2 }]}>
      <BarChart
        data={data}
        width={plot.width - gap / 2}
        height={stepHeight * scale.above}
        maxValue={scale.above}
        noOfSections={scale.above}
        stepValue={1}
        stepHeight={stepHeight}
        mostNegativeValue={-scale.below}
        noOfSectionsBelowXAxis={scale.below}
        negativeStepValue={1}
        negativeStepHeight={stepHeight}
        barWidth={barWidth}
        barBorderTopLeftRadius={3}
        barBorderTopRightRadius={3}
        initialSpacing={0}
        yAxisExtraHeight={HEADROOM}
        endSpacing={0}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        hideYAxisText
        hideRules
        disableScroll
        disablePress
      />
    </Decoration>
  );
}

export function ColumnChart({ bars, line, ...frame }: Props) {
  return (
    <ChartFrame {...frame} series={line ? [...bars, line] : bars}>
      {(plot, scale) => (
        <>
          <Bars bars={bars} plot={plot} scale={scale} />
          {line && <Lines lines={[line]} plot={plot} />}
        </>
      )}
    </ChartFrame>
  );
}
