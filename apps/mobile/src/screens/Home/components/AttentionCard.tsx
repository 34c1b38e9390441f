import { formatShortBrl } from '@monitor-fiscal/domain';
import type { HomeSummary } from '@monitor-fiscal/domain/home';
import { programName } from '@monitor-fiscal/domain/transfers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, InfoCard, ListRow, StatusChip } from '../../../components';
import { useFormats } from '../../../hooks/useFormats';
import { openRoute } from '../../../navigation/open';

const FLAGS_AT_FIRST = 3;

export function AttentionCard({ home }: { home: HomeSummary }) {
  const { t } = useTranslation('home');
  const { language, day } = useFormats();
  const [showsAll, setShowsAll] = useState(false);
  const { flags } = home.transfers;
  const shownFlags = showsAll ? flags : flags.slice(0, FLAGS_AT_FIRST);
  const troubledWorks = (['delayed', 'paralyzed'] as const)
    .map(status => ({ status, count: home.works[status] ?? 0 }))
    .filter(({ count }) => count > 0);
  const sourcesBehind = home.sources.filter(source => source.state !== 'ok').length;
  const rows = flags.length + troubledWorks.length + Math.min(sourcesBehind, 1);

  return (
    <InfoCard
      flush
      label={t('attention.label')}
      aside={
        rows > 1 && <StatusChip tone="warning" label={t('attention.count', { count: rows })} />
      }
    >
      {shownFlags.map(flag => (
        <ListRow
          key={flag.key}
          dot="warning"
          title={t(`attention.${flag.kind}`, { program: programName(flag, language) })}
          caption={
            flag.expectedBy && flag.kind === 'late'
              ? t('attention.expected', {
                  day: day(flag.expectedBy),
                  usual: formatShortBrl(flag.usualCents),
                })
              : t('attention.received', {
                  received: formatShortBrl(flag.receivedCents),
                  usual: formatShortBrl(flag.usualCents),
                })
          }
          onPress={() =>
            openRoute('TransferProgram', { programId: flag.programId, year: flag.instalmentYear })
          }
        />
      ))}
      {shownFlags.length < flags.length && (
        <ActionButton
          kind="text"
          label={t('attention.moreFlags', { count: flags.length - shownFlags.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      {troubledWorks.map(({ status, count }) => (
        <ListRow
          key={status}
          dot="bad"
          title={t(`attention.${status}`, { count })}
          onPress={() => openRoute('Works', { status })}
        />
      ))}
      {sourcesBehind > 0 && (
        <ListRow
          dot="muted"
          title={t('attention.sources', { count: sourcesBehind })}
          caption={t('attention.sourcesCaption')}
        />
      )}
      {rows === 0 && (
        <ListRow dot="good" title={t('attention.calm')} caption={t('attention.calmCaption')} />
      )}
    </InfoCard>
  );
}
