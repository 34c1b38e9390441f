import { formatShortBrl } from '@monitor-fiscal/domain';
import type { AmendmentsOverview } from '@monitor-fiscal/domain/amendments';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, BigFigure, InfoCard, LabelledBar, TermHint } from '../../../components';
import { useFormats } from '../../../hooks/useFormats';
import { openRoute } from '../../../navigation/open';
import { styles } from './Cards.styles';

export function AmendmentsCard({ overview }: { overview: AmendmentsOverview }) {
  const { t } = useTranslation('home');
  const { percent } = useFormats();
  const { fromYear, toYear, paidCents, committedCents, executionPct, partial } = overview;
  return (
    <InfoCard label={t('amendments.label')} onPress={() => openRoute('Amendments')}>
      <BigFigure
        cents={paidCents}
        caption={paidCents === null ? t('notRead') : t('amendments.paid', { fromYear, toYear })}
      />
      {committedCents !== null && (
        <>
          <LabelledBar
            label={t('amendments.committed', { amount: formatShortBrl(committedCents) })}
            value={percent(executionPct)}
            fraction={executionPct === null ? null : executionPct / 100}
          />
          {partial && (
            <AppText variant="small" tone="warning">
              {t('partial')}
            </AppText>
          )}
          <View style={styles.terms}>
            <TermHint
              asQuestion
              term={t('amendments.term')}
              explanation={t('amendments.explanation')}
            />
          </View>
        </>
      )}
    </InfoCard>
  );
}
