import { MODULE_SOURCES } from '@monitor-fiscal/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListPage, NothingHere, Notice, SourceCredit, TermHint } from '../../components';
import { useAmendments, useFirstWholeYear } from '../../hooks/useAmendments';
import type { AmendmentFilter } from '../../repositories/amendments';
import { AmendmentFilters } from './components/AmendmentFilters';
import { AmendmentRow } from './components/AmendmentRow';

export function AmendmentsPage() {
  const { t } = useTranslation('amendments');
  const [filter, setFilter] = useState<AmendmentFilter>({});
  const reading = useAmendments(filter);
  const since = useFirstWholeYear();
  const mayBeIncomplete =
    since !== undefined && filter.type !== 'special' && (filter.year ?? 0) < since;
  const clear = { label: t('clearFilters'), onPress: () => setFilter({}) };
  const drawTerm = () =>
    reading.items.length > 0 && (
      <TermHint asQuestion term={t('committed')} explanation={t('committedHint')} />
    );

  return (
    <ListPage
      title={t('title')}
      reading={reading}
      sources={MODULE_SOURCES.amendments}
      controls={<AmendmentFilters filter={filter} onChange={setFilter} />}
      summary={drawTerm}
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
