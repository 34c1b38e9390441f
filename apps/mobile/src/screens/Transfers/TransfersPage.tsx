import { type Day, formatBrl } from '@monitor-fiscal/domain';
import {
  calendarPeriod,
  fundSchema,
  openingPeriod,
  rangeOf,
  sourcesOf,
  tenDaysText,
  type Transfer,
  type TransferPage,
} from '@monitor-fiscal/domain/transfers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListPage, Notice, SourceCredit } from '../../components';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import { useTransferList } from '../../hooks/useTransferList';
import { useInstalmentFlags, useTransfersSummary } from '../../hooks/useTransfers';
import type { RouteProps } from '../../navigation/routes';
import { filterOf, isNarrowed } from '../../stores/transferView';
import { ApartSheet } from './components/ApartSheet';
import { FilterSheet } from './components/FilterSheet';
import { FlagsNotice } from './components/FlagsNotice';
import { GapsNotice } from './components/GapsNotice';
import { HeadlineCard } from './components/HeadlineCard';
import { NoTransfers } from './components/NoTransfers';
import { PassOnSheet } from './components/PassOnSheet';
import { SearchBar } from './components/SearchBar';
import { SharesSheet } from './components/SharesSheet';
import { TransferRow } from './components/TransferRow';
import { ViewControls } from './components/ViewControls';
import { styles } from './Transfers.styles';

type Props = RouteProps<'Transfers'>;

function openingView(params: Props['params'], today: Day) {
  const fund = fundSchema.safeParse(params?.fund).data;
  if (params?.period === 'last30Days') {
    // Home's 30-day figure adds up both funds, and so does the list that it opens.
    return { fund, period: { kind: params.period } };
  }
  const period = params?.period === 'month' ? calendarPeriod('month', today) : openingPeriod(today);
  return { fund: fund ?? 'health', period };
}

export function TransfersPage({ params }: Props) {
  const { t } = useTranslation('transfers');
  const { dayHeading, language } = useFormats();
  const today = useToday();
  const { q, view, change, search, filter, list } = useTransferList(openingView(params, today));
  const [sheet, setSheet] = useState<'filter' | 'passOn' | null>(null);
  const closeSheet = () => setSheet(null);

  // A search needs only to know which years are unread, and that holds for any text.
  const summary = useTransfersSummary(filterOf(view, today));
  const range = rangeOf(view.period, today);
  const sources = sourcesOf(filter);
  const isWhole = view.scope === 'federal' && !isNarrowed(view);
  const flags = useInstalmentFlags().filter(
    flag => isWhole && flag.fund === (view.fund ?? flag.fund) && flag.lastPaidOn <= range.to,
  );

  const headingOf = ({ date, period }: Transfer) =>
    period ? tenDaysText(date, period, language) : dayHeading(date);

  const drawSummary = ({ count = 0, totalCents = 0 }: TransferPage) => (
    <>
      {count > 0 && <GapsNotice gaps={summary.data?.gaps} />}
      {count > 0 && q !== '' && (
        <Notice
          tone="primary"
          icon="magnify"
          title={t('search.found', { count, total: formatBrl(totalCents) })}
        >
          {view.period.kind === 'all' && isWhole ? t('search.everywhere') : undefined}
        </Notice>
      )}
      {!q && (
        <>
          <FlagsNotice flags={flags} />
          <View style={styles.pair}>
            <SharesSheet view={view} summary={summary.data} onChange={change} />
            {isWhole && <ApartSheet view={view} onChange={change} />}
          </View>
        </>
      )}
    </>
  );

  return (
    <>
      <ListPage
        title={t('title')}
        reading={list}
        sources={sources}
        actions={[
          { icon: 'export-variant', label: t('passOn.open'), onPress: () => setSheet('passOn') },
        ]}
        controls={
          <>
            <SearchBar q={q} onSearch={search} onFilter={() => setSheet('filter')} />
            <ViewControls view={view} searching={Boolean(q)} onChange={change} />
            {!q && <HeadlineCard view={view} page={list.data} onChange={change} />}
          </>
        }
        summary={drawSummary}
        items={list.items}
        keyOf={transfer => transfer.id}
        headingOf={headingOf}
        renderItem={transfer => <TransferRow transfer={transfer} view={view} />}
        empty={
          <NoTransfers view={view} q={q} summary={summary} onChange={change} onSearch={search} />
        }
        ending={<SourceCredit sources={sources} />}
      />
      {sheet === 'filter' && <FilterSheet view={view} onApply={change} onClose={closeSheet} />}
      {sheet === 'passOn' && (
        <PassOnSheet filter={filter} period={view.period} page={list.data} onClose={closeSheet} />
      )}
    </>
  );
}
