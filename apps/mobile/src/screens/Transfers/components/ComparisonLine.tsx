import { type Cents, formatShortBrl } from '@monitor-fiscal/domain';
import { changeOnYearBefore, type TransfersSummary } from '@monitor-fiscal/domain/transfers';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon } from '../../../components';
import { useFormats } from '../../../hooks/useFormats';
import { styles } from '../Transfers.styles';

interface Props {
  comparison: TransfersSummary['comparison'] | undefined;
  /** The figure above. A comparison of only part of it says which part. */
  totalCents: Cents | null;
}

const ICONS = { more: 'trending-up', less: 'trending-down', same: 'trending-neutral' } as const;

export function ComparisonLine({ comparison, totalCents }: Props) {
  const { t } = useTranslation('transfers');
  const { percent, day } = useFormats();
  const change = comparison ? changeOnYearBefore(comparison) : null;
  if (!comparison || change === null) {
    return null;
  }
  const way = Math.abs(change) < 0.05 ? 'same' : change > 0 ? 'more' : 'less';
  const figures = {
    now: formatShortBrl(comparison.cents),
    before: formatShortBrl(comparison.previousCents),
    day: day(comparison.through),
  };
  return (
    <View style={styles.line}>
      <Icon name={ICONS[way]} size={20} tone={way === 'more' ? 'good' : 'muted'} />
      <View style={styles.fills}>
        <AppText variant="smallStrong">
          {t(`comparison.${way}`, { percent: percent(Math.abs(change)) })}
        </AppText>
        <AppText variant="caption" tone="muted">
          {t(comparison.cents === totalCents ? 'comparison.whole' : 'comparison.through', figures)}
        </AppText>
      </View>
    </View>
  );
}
