import { MODULE_SOURCES } from '@monitor-fiscal/domain';
import { WORK_STATUSES, WORK_SYSTEMS, workStatusSchema } from '@monitor-fiscal/domain/works';
import { useTranslation } from 'react-i18next';
import {
  DropDownChip,
  ListPage,
  NothingHere,
  SegmentedSwitch,
  SourceCredit,
} from '../../components';
import { useWorks } from '../../hooks/useWorks';
import type { RouteProps } from '../../navigation/routes';
import { capitalised } from '../../utils/formats';
import { WorkRow } from './components/WorkRow';
import { useStatusName } from './progress';

export function WorksPage({ params }: RouteProps<'Works'>) {
  const { t } = useTranslation('works');
  const statusName = useStatusName();
  const { filter, setFilter, reading } = useWorks({
    status: workStatusSchema.safeParse(params?.status).data,
  });
  const all = { value: undefined, label: t('all') };
  const clear = { label: t('clearFilters'), onPress: () => setFilter({}) };

  return (
    <ListPage
      title={t('title')}
      reading={reading}
      sources={MODULE_SOURCES.works}
      controls={
        <>
          <SegmentedSwitch
            label={t('systemFilter')}
            options={[all, ...WORK_SYSTEMS.map(value => ({ value, label: t(`system.${value}`) }))]}
            value={filter.system}
            onChange={system => setFilter({ ...filter, system })}
          />
          <DropDownChip
            label={t('statusFilter')}
            options={[
              all,
              ...WORK_STATUSES.map(value => ({ value, label: capitalised(statusName(value)) })),
            ]}
            value={filter.status}
            onChange={status => setFilter({ ...filter, status })}
          />
        </>
      }
      items={reading.items}
      keyOf={work => work.id}
      renderItem={work => <WorkRow work={work} />}
      empty={
        <NothingHere
          title={t('empty')}
          message={t('emptyHint')}
          action={filter.system || filter.status ? clear : undefined}
        />
      }
      ending={<SourceCredit sources={MODULE_SOURCES.works} />}
    />
  );
}
