import { Fragment } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors, tones } from '../../theme';
import { styles } from './Chart.styles';
import { type Plot, PLOT_HEIGHT, type Series } from './series';

/** Room for a point that sits on the plot's edge. */
const BLEED = 6;

/** Drawn in SVG, since gifted-charts joins or zeroes the points that are unknown. */
export function Lines({ lines, plot }: { lines: readonly Series[]; plot: Plot }) {
  return (
    <Svg
      width={plot.width}
      height={PLOT_HEIGHT + 2 * BLEED}
      style={[styles.layer, { top: -BLEED }]}
    >
      <G transform={`translate(0 ${BLEED})`}>
        {lines.map(({ label, tone, values, dashed }) => {
          const points = plot.centres.map((x, index) => {
            const value = values[index] ?? null;
            return value === null ? null : { x, y: plot.heightOf(value) };
          });
          const path = points
            .map((point, index) =>
              point ? `${points[index - 1] ? 'L' : 'M'}${point.x} ${point.y}` : '',
            )
            .join('');
          const stroke = tones[tone].fill;
          return (
            <Fragment key={label}>
              <Path
                d={path}
                fill="none"
                stroke={stroke}
                strokeWidth={2}
                strokeDasharray={dashed ? '5 4' : undefined}
              />
              {points.map(
                (point, index) =>
                  point &&
                  !(dashed && (points[index - 1] || points[index + 1])) && (
                    <Circle
                      key={index}
                      cx={point.x}
                      cy={point.y}
                      r={3.5}
                      fill={stroke}
                      stroke={colors.surface}
                    />
                  ),
              )}
            </Fragment>
          );
        })}
      </G>
    </Svg>
  );
}
