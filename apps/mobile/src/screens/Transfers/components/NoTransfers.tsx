import type { TransfersSummary } from '@monitor-fiscal/domain/transfers';
import { useTranslation } from 'react-i18next';
import { LoadFailure, NothingHere, Skeleton } from '../../../components';
import type { Reading } from '../../../hooks/useReading';
import { isNarrowed, UNNARROWED } from '../../../stores/transferView';
import { GapsNotice } from './GapsNotice';
import type { ViewProps } from './viewProps';

interface Props extends ViewProps {
  q: string;
  summary: Reading<TransfersSummary>;
  onSearch: (q: string) => void;
}

/** An empty list means "not read yet", "nothing matches" or "nothing paid", never just empty. */
export function NoTransfers({ view, q, summary, onChange, onSearch }: Props) {
  const { t } = useTranslation('transfers');
  if (!summary.data) {
    return summary.error ? (
      <LoadFailure error={summary.error} onRetry={summary.refresh} />
    ) : (
      <Skeleton cards={1} />
    );
  }
  const wayOut = q
    ? { label: t('empty.clearSearch'), onPress: () => onSearch('') }
    : { label: t('filter.clear'), onPress: () => onChange(UNNARROWED) };
  return (
    <>
      <GapsNotice gaps={summary.data.gaps} />
      {q || isNarrowed(view) ? (
        <NothingHere
          icon="magnify"
          title={t('empty.noMatch')}
          message={t(q ? 'empty.searchHint' : 'empty.filterHint')}
          action={wayOut}
        />
      ) : summary.data.totalCents === null ? (
        <NothingHere icon="timer-sand" title={t('empty.unread')} message={t('empty.unreadHint')} />
      ) : (
        <NothingHere icon="cash-remove" title={t('empty.unpaid')} message={t('empty.unpaidHint')} />
      )}
    </>
  );
}
