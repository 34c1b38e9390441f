import { formatBrl } from '@monitor-fiscal/domain';
import type { Period, TransferFilter, TransferPage } from '@monitor-fiscal/domain/transfers';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../../api/failure';
import { MenuRow, MenuSection, Notice } from '../../../components';
import { BottomPanel } from '../../../components/BottomPanel';
import { useTransfersExport } from '../../../hooks/useTransfers';
import { openRoute } from '../../../navigation/open';
import { usePeriodLabel } from '../usePeriodLabel';

interface Props {
  filter: TransferFilter;
  period: Period;
  page?: TransferPage;
  onClose: () => void;
}

const FILES = [
  { format: 'csv', icon: 'file-table-outline' },
  { format: 'pdf', icon: 'file-chart-outline' },
] as const;

export function PassOnSheet({ filter, period, page, onClose }: Props) {
  const { t } = useTranslation('transfers');
  const labelOf = usePeriodLabel();
  const { preparing, error, exportAs } = useTransfersExport(filter, onClose);
  const contents = page?.count
    ? t('search.found', { count: page.count, total: formatBrl(page.totalCents ?? 0) })
    : page && t('passOn.nothing');

  return (
    <BottomPanel
      title={t('passOn.open')}
      caption={[labelOf(period), contents].filter(Boolean).join(' · ')}
      onClose={onClose}
    >
      <MenuSection>
        {FILES.filter(() => page?.count !== 0).map(({ format, icon }) => (
          <MenuRow
            key={format}
            icon={icon}
            title={t(`passOn.${format}`)}
            caption={t(preparing === format ? 'passOn.preparing' : `passOn.${format}Caption`)}
            onPress={() => void exportAs(format)}
          />
        ))}
        <MenuRow
          icon="bullhorn-outline"
          title={t('notice.name')}
          caption={t('notice.caption')}
          onPress={() => {
            onClose();
            openRoute('TransferNotice');
          }}
        />
      </MenuSection>
      {error !== undefined && <Notice tone="bad">{describeFailure(error)}</Notice>}
    </BottomPanel>
  );
}
