import { makeMonth } from '@monitor-fiscal/domain';
import { FISCAL_KINDS, type FiscalTotals } from '@monitor-fiscal/domain/fiscal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, BigFigure, InfoCard, LabelledBar, Money, TermHint } from '../../../components';
import { useFormats } from '../../../hooks/useFormats';
import { KIND_TONES } from '../kinds';
import { styles } from './ResultCard.styles';

export function ResultCard({ year, totals }: { year: number; totals: FiscalTotals | null }) {
  const { t } = useTranslation(['fiscal', 'home']);
  const { list, monthName } = useFormats();
  if (!totals) {
    return (
      <InfoCard label={t('result')}>
        <BigFigure cents={null} caption={t('noResult')} />
      </InfoCard>
    );
  }
  const nameOf = (month: number) => monthName(makeMonth(year, month));
  const scale = Math.max(totals.revenueCents, totals.expenseCents);
  return (
    <InfoCard label={t('result')}>
      <BigFigure
        signed
        tone="good"
        cents={totals.resultCents}
        caption={t('resultOf', { year, month: nameOf(totals.throughMonth) })}
      />
      {totals.missingMonths.length > 0 && (
        <AppText variant="small" tone="warning">
          {t('home:budget.missing', { months: list(totals.missingMonths.map(nameOf)) })}
        </AppText>
      )}
      <View style={styles.bars}>
        {FISCAL_KINDS.map(kind => (
          <LabelledBar
            key={kind}
            label={t(kind)}
            value={<Money cents={totals[`${kind}Cents`]} />}
            fraction={totals[`${kind}Cents`] / scale}
            tone={KIND_TONES[kind]}
          />
        ))}
      </View>
      <TermHint
        asQuestion
        term={t('home:budget.term')}
        explanation={t('home:budget.explanation')}
      />
    </InfoCard>
  );
}
