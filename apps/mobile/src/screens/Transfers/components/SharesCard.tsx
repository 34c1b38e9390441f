import { yearOf } from '@monitor-fiscal/domain';
import {
  earliest,
  programName,
  programShares,
  type ProgramTotal,
  type TransfersSummary,
} from '@monitor-fiscal/domain/transfers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, InfoCard, LabelledBar, ListRow, Money } from '../../../components';
import { DonutChart } from '../../../components/charts/DonutChart';
import { useFormats } from '../../../hooks/useFormats';
import { useToday } from '../../../hooks/useToday';
import { openRoute } from '../../../navigation/open';
import type { ViewProps } from './viewProps';

export function SharesCard({
  view,
  summary,
  onChange,
}: ViewProps & { summary?: TransfersSummary }) {
  const { t } = useTranslation('transfers');
  const { language, percent } = useFormats();
  const today = useToday();
  const [listsAll, setListsAll] = useState(false);
  if (!summary || summary.programs.length < 2) {
    return null;
  }
  const { programs } = summary;
  const shares = programShares(programs);
  const year = yearOf(view.period.kind === 'all' ? today : earliest(summary.from, today));

  // Money shown apart comes in no instalments, so its programs have no page.
  const open = (program: ProgramTotal) =>
    view.scope === 'federal'
      ? openRoute('TransferProgram', { programId: program.programId, year })
      : onChange({ programs: [program] });

  return (
    <InfoCard label={t('shares.label')} flush={listsAll}>
      {listsAll ? (
        programs.map((program, index) => (
          <ListRow
            key={program.programId}
            title={programName(program, language)}
            caption={t('shares.caption', {
              count: program.count,
              percent: percent(shares?.[index] ?? null),
            })}
            trailing={<Money cents={program.cents} />}
            onPress={() => open(program)}
          >
            <LabelledBar fraction={(shares?.[index] ?? 0) / 100} />
          </ListRow>
        ))
      ) : (
        <DonutChart
          title={t('shares.label')}
          slices={programs.map(each => ({ label: programName(each, language), cents: each.cents }))}
        />
      )}
      <ActionButton
        kind="text"
        label={listsAll ? t('shares.less') : t('shares.all', { total: programs.length })}
        onPress={() => setListsAll(!listsAll)}
      />
    </InfoCard>
  );
}
