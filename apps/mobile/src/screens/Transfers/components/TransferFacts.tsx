import { asProperName, formatBrl } from '@monitor-fiscal/domain';
import {
  formatCnpj,
  healthBlockOf,
  healthGroupOf,
  instalmentText,
  type TransferDetail,
} from '@monitor-fiscal/domain/transfers';
import { useTranslation } from 'react-i18next';
import { AppText, FactRow, InfoCard, Money } from '../../../components';
import { useFormats } from '../../../hooks/useFormats';

type Fact = [label: string, value: string | null | undefined, explanation?: string];

/** A source that has no such field leaves its row out. */
function FactsCard({ label, facts, note }: { label: string; facts: Fact[]; note?: string | null }) {
  const known = facts.filter(([, value]) => value);
  return known.length > 0 ? (
    <InfoCard label={label}>
      {known.map(([name, value, explanation]) => (
        <FactRow key={name} label={name} value={value} explanation={explanation} />
      ))}
      {note ? (
        <AppText variant="small" tone="muted">
          {note}
        </AppText>
      ) : null}
    </InfoCard>
  ) : null;
}

export function TransferFacts({ transfer }: { transfer: TransferDetail }) {
  const { t } = useTranslation('transfers');
  const { language, moment, sourceName } = useFormats();
  const { instalment, payeeName, payeeCnpj, bank, accountDay, parts, checkedAt } = transfer;
  const block = healthBlockOf(transfer.blockId);
  const group = healthGroupOf(transfer.groupId);
  const explained = (
    term: 'instalment' | 'order' | 'ordinance' | 'proposal',
    value: string | null,
  ): Fact => [t(`fact.${term}`), value, t(`fact.${term}Meaning`)];

  return (
    <>
      {parts && parts.length > 1 && (
        <InfoCard label={t('detail.parts')}>
          {parts.map(({ label, cents }, index) => (
            <FactRow key={index} label={label} value={<Money cents={cents} />} />
          ))}
        </InfoCard>
      )}
      <FactsCard
        label={t('detail.payment')}
        facts={[
          explained('instalment', instalment && instalmentText(instalment, language)),
          explained('order', transfer.bankOrder),
          [t('fact.payee'), payeeName && asProperName(payeeName)],
          ['CNPJ', payeeCnpj && formatCnpj(payeeCnpj)],
          [t('fact.bank'), bank && asProperName(bank)],
          [t('fact.branch'), transfer.branch],
          [t('fact.account'), transfer.account],
        ]}
        note={
          accountDay &&
          t('detail.accountDay', {
            orders: accountDay.count,
            total: formatBrl(accountDay.totalCents),
          })
        }
      />
      <FactsCard
        label={t('detail.origin')}
        facts={[
          [t('fact.block'), block?.name[language], block?.purpose[language]],
          [t('fact.group'), group?.name[language] ?? transfer.groupName, group?.purpose[language]],
          [t('fact.subProgram'), transfer.subProgram],
          explained('ordinance', transfer.ordinance),
          [t('fact.caseNumber'), transfer.caseNumber],
          explained('proposal', transfer.proposalNumber),
          [t('fact.source'), sourceName(transfer.sourceId)],
          [t('fact.checked'), checkedAt && moment(checkedAt)],
        ]}
      />
    </>
  );
}
