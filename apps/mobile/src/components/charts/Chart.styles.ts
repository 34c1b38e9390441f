import { StyleSheet } from 'react-native';
import { colors, hasLargeText, radius, space, tones } from '../../theme';
import { PLOT_HEIGHT } from './series';

export const styles = StyleSheet.create({
  chart: { gap: space.sm, alignSelf: 'stretch' },
  canvas: { height: PLOT_HEIGHT + 22, marginTop: space.sm },
  drawing: { flex: 1, pointerEvents: 'none' },
  // Labels get more room than they need, to the left, so that none ever wraps.
  tick: {
    position: 'absolute',
    left: -12,
    right: 0,
    height: 20,
    flexDirection: 'row',
    alignItems: 'center',
  },
  tickLabel: { textAlign: 'right', paddingRight: 6 },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
  zeroRule: { backgroundColor: tones.muted.fill },
  plot: { position: 'absolute', right: 0, height: PLOT_HEIGHT },
  touch: { position: 'absolute', right: 0, height: '100%' },
  layer: { position: 'absolute', left: 0 },
  band: {
    position: 'absolute',
    height: '100%',
    borderRadius: radius.sm,
    backgroundColor: tones.primary.tint,
  },
  columnLabel: { position: 'absolute', top: PLOT_HEIGHT + 6 },
  legend: { gap: space.sm },
  legendInLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.md,
  },
  legendRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    maxWidth: '100%',
  },
  legendKey: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 6 },
  keyBesideValue: { flexGrow: 1, flexBasis: hasLargeText ? '100%' : 110 },
  legendValue: { alignItems: 'flex-end' },
  legendLabel: { flexShrink: 1 },
  swatch: { width: 10, height: 10, borderRadius: radius.round },
  dash: { height: 2 },
  donut: { alignItems: 'center', pointerEvents: 'none' },
  slice: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingVertical: space.xs },
  sliceWords: { flex: 1 },
  ring: { alignItems: 'center', gap: space.sm },
});
