import { MODULE_SOURCES } from '@monitor-fiscal/domain';
import type { AmendmentFilter, AmendmentsOverview } from '@monitor-fiscal/domain/amendments';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListPage, NothingHere, Notice, SourceCredit } from '../../components';
import { useAmendments, useFirstWholeYear } from '../../hooks/useAmendments';
import { AmendmentFilters } from './components/AmendmentFilters';
import { AmendmentRow } from './components/AmendmentRow';
import { AmendmentTotalsCard } from './components/AmendmentTotalsCard';

export function AmendmentsPage() {
  const { t } = useTranslation('amendments');
  const [filter, setFilter] = useState<AmendmentFilter>({});
  const reading = useAmendments(filter);
  const since = useFirstWholeYear();
  const mayBeIncomplete =
    since !== undefined && filter.type !== 'special' && (filter.year ?? 0) < since;
  const clear = { label: t('clearFilters'), onPress: () => setFilter({}) };
  const drawTotals = ({ totals }: { totals?: AmendmentsOverview }) =>
    totals?.count ? <AmendmentTotalsCard label={t('totals.label')} totals={totals} /> : null;

  return (
    <ListPage
      title={t('title')}
      reading={reading}
      sources={MODULE_SOURCES.amendments}
      controls={<AmendmentFilters filter={filter} onChange={setFilter} />}
      summary={drawTotals}
      items={reading.items}
      keyOf={amendment => amendment.id}
      headingOf={amendment => String(amendment.year)}
      renderItem={amendment => <AmendmentRow amendment={amendment} />}
      empty={
        <NothingHere
          title={t('empty')}
          message={t('emptyHint')}
          action={filter.type || filter.year ? clear : undefined}
        />
      }
      ending={
        <>
          {mayBeIncomplete && <Notice>{t('coverage', { year: since })}</Notice>}
          <SourceCredit sources={MODULE_SOURCES.amendments} />
        </>
      }
    />
  );
}
