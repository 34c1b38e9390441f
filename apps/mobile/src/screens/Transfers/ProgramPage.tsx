import { formatBrl, historyYears, yearOf } from '@monitor-fiscal/domain';
import type { InstalmentFlag } from '@monitor-fiscal/domain/instalments';
import { programName, type ProgramYear, sourcesOf } from '@monitor-fiscal/domain/transfers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  BigFigure,
  InfoCard,
  MenuSection,
  NothingHere,
  Page,
  PeriodStepper,
  SourceCredit,
} from '../../components';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import { useInstalmentFlags, useProgramYear } from '../../hooks/useTransfers';
import type { RouteProps } from '../../navigation/routes';
import { ProgramAlertSwitch } from '../Alerts/components/ProgramAlertSwitch';
import { ComparisonLine } from './components/ComparisonLine';
import { FlagNotice } from './components/FlagNotice';
import { InstalmentRow, PaymentRow } from './components/InstalmentRow';
import { ProgramWords } from './components/ProgramWords';
import { styles } from './Transfers.styles';

function Payments({ program, flags }: { program: ProgramYear; flags: InstalmentFlag[] }) {
  const { t } = useTranslation('transfers');
  const { year, instalments, otherPayments, paidInOtherYearsCents } = program;
  if (program.paidCents === null) {
    return (
      <NothingHere icon="timer-sand" title={t('empty.unread')} message={t('empty.unreadHint')} />
    );
  }
  if (instalments.length + otherPayments.length === 0) {
    return (
      <NothingHere icon="cash-remove" title={t('empty.unpaid')} message={t('empty.unpaidHint')} />
    );
  }
  return (
    <>
      {instalments.length > 0 && (
        <InfoCard flush label={t('program.instalments', { year })}>
          {instalments.map(instalment => (
            <InstalmentRow
              key={`${year} ${instalment.number}/${instalment.count}`}
              instalment={instalment}
              year={year}
              flag={flags.find(
                flag => flag.instalmentYear === year && flag.instalmentNumber === instalment.number,
              )}
            />
          ))}
          {paidInOtherYearsCents !== 0 && (
            <AppText variant="caption" tone="muted" style={styles.padded}>
              {t('program.otherYears', { amount: formatBrl(paidInOtherYearsCents), year })}
            </AppText>
          )}
        </InfoCard>
      )}
      {otherPayments.length > 0 && (
        <InfoCard flush label={t('program.others', { year })}>
          {otherPayments.map(payment => (
            <PaymentRow key={payment.id} payment={payment} />
          ))}
        </InfoCard>
      )}
    </>
  );
}

export function ProgramPage({ params: { programId, ...params } }: RouteProps<'TransferProgram'>) {
  const { t } = useTranslation('transfers');
  const { language } = useFormats();
  const today = useToday();
  const [year, setYear] = useState(params.year || yearOf(today));
  const reading = useProgramYear(programId, year);
  const flags = useInstalmentFlags().filter(flag => flag.programId === programId);
  const sources = sourcesOf({ program: [programId] });
  const stepTo = (other: number) =>
    historyYears(today).includes(other) ? () => setYear(other) : undefined;

  return (
    <Page
      title={t('program.title')}
      reading={reading}
      sources={sources}
      controls={
        <PeriodStepper
          label={String(year)}
          onPrevious={stepTo(year - 1)}
          onNext={stepTo(year + 1)}
        />
      }
    >
      {program => (
        <>
          <InfoCard>
            <ProgramWords of={program}>
              <BigFigure cents={program.paidCents} caption={t('program.paidIn', { year })} />
              <ComparisonLine comparison={program.comparison} totalCents={program.paidCents} />
            </ProgramWords>
          </InfoCard>
          {flags.map(flag => (
            <FlagNotice key={flag.key} flag={flag} />
          ))}
          <MenuSection>
            <ProgramAlertSwitch
              transferId={program.latestTransferId}
              programId={programId}
              name={programName(program, language)}
            />
          </MenuSection>
          <Payments program={program} flags={flags} />
          <SourceCredit sources={sources} />
        </>
      )}
    </Page>
  );
}
