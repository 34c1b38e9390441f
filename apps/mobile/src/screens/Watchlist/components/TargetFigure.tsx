import { formatBrl } from '@monitor-fiscal/domain';
import { isPartialYear } from '@monitor-fiscal/domain/indicators';
import { STATUS_WORDS, type Target } from '@monitor-fiscal/domain/tracking';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Money, StatusChip } from '../../../components';
import { useFormats } from '../../../hooks/useFormats';
import { capitalised } from '../../../utils/formats';
import { styles } from '../Watchlist.styles';

/** A watched record's figure as it stands now, with what it means. */
export function TargetFigure({ target }: { target: Target }) {
  const { t } = useTranslation(['watchlist', 'common']);
  const { day, percent, language } = useFormats();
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
        const { pctComplete, status } = target;
        const worrying = status === 'delayed' || status === 'paralyzed';
        const label = capitalised(STATUS_WORDS[status][language]);
        return {
          figure:
            pctComplete === null
              ? remark(t('noProgress'))
              : strong(percent(pctComplete, pctComplete % 1 ? 1 : 0)),
          note: !target.withdrawn && <StatusChip label={label} tone={worrying ? 'bad' : 'muted'} />,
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
