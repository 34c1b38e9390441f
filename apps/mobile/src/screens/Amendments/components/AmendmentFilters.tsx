import { historyYears } from '@monitor-fiscal/domain';
import { AMENDMENT_TYPES, type AmendmentFilter } from '@monitor-fiscal/domain/amendments';
import { useTranslation } from 'react-i18next';
import { DropDownChip, PeriodStepper } from '../../../components';
import { useToday } from '../../../hooks/useToday';

interface Props {
  filter: AmendmentFilter;
  onChange: (filter: AmendmentFilter) => void;
}

export function AmendmentFilters({ filter, onChange }: Props) {
  const { t } = useTranslation('amendments');
  const years = [undefined, ...historyYears(useToday())];
  const position = years.indexOf(filter.year);
  const stepTo = (index: number) =>
    index in years ? () => onChange({ ...filter, year: years[index] }) : undefined;

  return (
    <>
      <PeriodStepper
        label={String(filter.year ?? t('allYears'))}
        previousLabel={t('previousYear')}
        nextLabel={t('nextYear')}
        onPrevious={stepTo(position + 1)}
        onNext={stepTo(position - 1)}
      />
      <DropDownChip
        label={t('typeLabel')}
        options={[
          { value: undefined, label: t('all') },
          ...AMENDMENT_TYPES.map(value => ({
            value,
            label: t(`type.${value}`),
            caption: t(`typeHint.${value}`),
          })),
        ]}
        value={filter.type}
        onChange={type => onChange({ ...filter, type })}
      />
    </>
  );
}
