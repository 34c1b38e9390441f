import { MODULE_SOURCES } from '@monitor-fiscal/domain';
import { FISCAL_KINDS } from '@monitor-fiscal/domain/fiscal';
import { useTranslation } from 'react-i18next';
import { NothingHere, Page, PeriodStepper, SourceCredit } from '../../components';
import { useFiscalYear } from '../../hooks/useFiscalYear';
import type { RouteProps } from '../../navigation/routes';
import { CategoryTable } from './components/CategoryTable';
import { PeriodsCard } from './components/PeriodsCard';
import { RemarkNotice } from './components/RemarkNotice';
import { ResultCard } from './components/ResultCard';

export function FiscalPage({ params }: RouteProps<'Fiscal'>) {
  const { t } = useTranslation('fiscal');
  const { year, reading, showPrevious, showNext } = useFiscalYear(params?.year);
  return (
    <Page
      title={t('title')}
      reading={reading}
      sources={MODULE_SOURCES.fiscal}
      controls={
        <PeriodStepper
          label={String(year)}
          previousLabel={t('previousYear')}
          nextLabel={t('nextYear')}
          onPrevious={showPrevious}
          onNext={showNext}
        />
      }
    >
      {({ read, totals, periods, categories, remarks }) => {
        if (periods.length === 0) {
          return read ? (
            <NothingHere
              icon="chart-bar"
              title={t('empty')}
              message={t(showNext ? 'emptyWhyPast' : 'emptyWhy')}
            />
          ) : (
            <NothingHere icon="timer-sand" title={t('notRead')} message={t('notReadWhy')} />
          );
        }
        return (
          <>
            <ResultCard year={year} totals={totals} />
            {remarks.map((remark, index) => (
              <RemarkNotice key={index} year={year} remark={remark} />
            ))}
            <PeriodsCard year={year} periods={periods} />
            {totals &&
              FISCAL_KINDS.map(kind => (
                <CategoryTable
                  key={kind}
                  kind={kind}
                  rows={categories.filter(row => row.kind === kind)}
                  totalCents={totals[`${kind}Cents`]}
                />
              ))}
            <SourceCredit sources={MODULE_SOURCES.fiscal} />
          </>
        );
      }}
    </Page>
  );
}
