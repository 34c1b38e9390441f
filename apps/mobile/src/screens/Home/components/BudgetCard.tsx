import { makeMonth } from '@monitor-fiscal/domain';
import type { FiscalOverview } from '@monitor-fiscal/domain/fiscal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, BigFigure, InfoCard, LabelledBar, Money, TermHint } from '../../../components';
import { useFormats } from '../../../hooks/useFormats';
import { openRoute } from '../../../navigation/open';
import { styles } from './Cards.styles';

export function BudgetCard({ overview: { latest } }: { overview: FiscalOverview }) {
  const { t } = useTranslation('home');
  const { list, month, monthName } = useFormats();
  const open = () => openRoute('Fiscal');
  if (!latest) {
    return (
      <InfoCard label={t('budget.label')} onPress={open}>
        <BigFigure cents={null} caption={t('budget.unknown')} />
      </InfoCard>
    );
  }
  const { year, throughMonth, missingMonths, revenueCents, expenseCents, resultCents } = latest;
  const larger = Math.max(revenueCents, expenseCents);
  return (
    <InfoCard label={t('budget.label')} onPress={open}>
      <BigFigure
        signed
        cents={resultCents}
        tone="good"
        caption={t('budget.result', { year, month: month(makeMonth(year, throughMonth)) })}
      />
      <View style={styles.bars}>
        <LabelledBar
          label={t('budget.revenue')}
          value={<Money short cents={revenueCents} />}
          fraction={revenueCents / larger}
          tone="good"
        />
        <LabelledBar
          label={t('budget.expense')}
          value={<Money short cents={expenseCents} />}
          fraction={expenseCents / larger}
          tone="bad"
        />
      </View>
      {missingMonths.length > 0 && (
        <AppText variant="small" tone="warning">
          {t('budget.missing', {
            months: list(missingMonths.map(number => monthName(makeMonth(year, number)))),
          })}
        </AppText>
      )}
      <TermHint asQuestion term={t('budget.term')} explanation={t('budget.explanation')} />
    </InfoCard>
  );
}
