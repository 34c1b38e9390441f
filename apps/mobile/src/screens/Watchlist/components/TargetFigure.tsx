import { formatBrl } from '@monitor-fiscal/domain';
import { isPartialYear } from '@monitor-fiscal/domain/indicators';
import type { Target } from '@monitor-fiscal/domain/tracking';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Money, StatusChip } from '../../../components';
import { useFormats } from '../../../hooks/useFormats';
import { WorkStatusChip } from '../../Works/components/WorkProgress';
import { useProgressText } from '../../Works/progress';
import { styles } from '../Watchlist.styles';

/** A watched record's figure as it stands now, with what it means. */
export function TargetFigure({ target }: { target: Target }) {
  const { t } = useTranslation(['watchlist', 'common']);
  const { day, percent } = useFormats();
  const progressText = useProgressText();
  const strong = (text: string) => <AppText variant="smallStrong">{text}</AppText>;
  const remark = (text: string) => (
    <AppText variant="caption" tone="muted" style={styles.remark}>
      {text}
    </AppText>
  );

  function parts() {
    switch (target.entityType) {
      case 'transfer':
        return { figure: <Money cents={target.amountCents} />, note: remark(day(target.date)) };
      case 'amendment': {
        const [paid, committed] = [formatBrl(target.paidCents), formatBrl(target.committedCents)];
        return {
          figure: strong(percent(target.executionPct)),
          note: remark(t('paidOf', { paid, committed })),
        };
      }
      case 'work': {
        const { pctComplete } = target;
        return {
          figure:
            pctComplete === null ? remark(t('noProgress')) : strong(progressText(pctComplete)),
          note: !target.withdrawn && <WorkStatusChip work={target} />,
        };
      }
      case 'indicator': {
        const { unit, value, year, verdict } = target;
        const period = isPartialYear(target) ? t('partialYear', { year }) : String(year);
        return {
          figure: unit === 'brl' ? <Money cents={value} /> : strong(percent(value, 2)),
          note: remark(verdict === 'doubtful' ? t('doubtful', { period }) : period),
        };
      }
    }
  }

  const { figure, note } = parts();
  return (
    <View style={styles.marks}>
      {figure}
      {note}
      {target.withdrawn && <StatusChip tone="bad" label={t('withdrawn')} />}
    </View>
  );
}
