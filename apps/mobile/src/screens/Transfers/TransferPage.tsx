import { yearOf } from '@monitor-fiscal/domain';
import {
  programName,
  tenDaysText,
  type TransferDetail,
  transferShareText,
} from '@monitor-fiscal/domain/transfers';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BigFigure, FactRow, InfoCard, MenuRow, MenuSection, Money, Page } from '../../components';
import { useFormats } from '../../hooks/useFormats';
import { useMe } from '../../hooks/useMe';
import { passOnText, useTransferDetail } from '../../hooks/useTransfers';
import { openRoute } from '../../navigation/open';
import type { RouteProps } from '../../navigation/routes';
import { TrackingPanel } from '../Watchlist/components/TrackingPanel';
import { ProgramWords } from './components/ProgramWords';
import { TransferFacts } from './components/TransferFacts';
import { TransferRemarks } from './components/TransferRemarks';

function AmountCard({ transfer }: { transfer: TransferDetail }) {
  const { t } = useTranslation('transfers');
  const { language, day } = useFormats();
  const { date, period, grossCents, discountCents } = transfer;
  return (
    <InfoCard>
      <ProgramWords of={transfer}>
        <BigFigure
          exact
          cents={transfer.amountCents}
          tone={transfer.withdrawn ? 'muted' : 'good'}
          caption={
            period
              ? t('detail.ofPeriod', { days: tenDaysText(date, period, language) })
              : t('detail.issued', { day: day(date) })
          }
        />
      </ProgramWords>
      {grossCents !== null && (
        <View>
          <FactRow label={t('fact.gross')} value={<Money cents={grossCents} />} />
          <FactRow
            label={t('fact.discount')}
            explanation={t('fact.discountMeaning')}
            value={<Money cents={discountCents} />}
          />
        </View>
      )}
    </InfoCard>
  );
}

function WaysOn({ transfer }: { transfer: TransferDetail }) {
  const { t } = useTranslation('transfers');
  const { programId, date } = transfer;
  const year = transfer.instalmentYear ?? yearOf(date);
  return (
    <MenuSection>
      <MenuRow
        icon="calendar-check-outline"
        title={t('detail.program')}
        onPress={() => openRoute('TransferProgram', { programId, year })}
      />
      {transfer.amountCents > 0 && (
        <MenuRow
          icon="bullhorn-outline"
          title={t('notice.name')}
          caption={t('notice.caption')}
          onPress={() => openRoute('TransferNotice', { day: date })}
        />
      )}
    </MenuSection>
  );
}

export function TransferPage({ params }: RouteProps<'TransferDetail'>) {
  const { t } = useTranslation('transfers');
  const { language } = useFormats();
  const { municipality } = useMe();
  const reading = useTransferDetail(params.id);
  const { data } = reading;
  return (
    <Page
      title={t('detail.title')}
      reading={reading}
      sources={data && [data.sourceId]}
      actions={
        data && [
          {
            icon: 'export-variant',
            label: t('passOn.open'),
            onPress: () => passOnText(transferShareText(data, municipality, language)),
          },
        ]
      }
    >
      {transfer => (
        <>
          <TransferRemarks transfer={transfer} />
          <AmountCard transfer={transfer} />
          <TransferFacts transfer={transfer} />
          {transfer.scope === 'federal' && !transfer.withdrawn && <WaysOn transfer={transfer} />}
          <TrackingPanel
            entityType="transfer"
            entityId={transfer.id}
            programId={transfer.programId}
            name={programName(transfer, language)}
          />
        </>
      )}
    </Page>
  );
}
