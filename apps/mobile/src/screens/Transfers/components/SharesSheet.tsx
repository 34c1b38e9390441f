import { yearOf } from '@monitor-fiscal/domain';
import {
  earliest,
  programName,
  type ProgramTotal,
  type TransfersSummary,
} from '@monitor-fiscal/domain/transfers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components';
import { BottomPanel } from '../../../components/BottomPanel';
import { DonutChart } from '../../../components/charts/DonutChart';
import { useFormats } from '../../../hooks/useFormats';
import { useToday } from '../../../hooks/useToday';
import { openRoute } from '../../../navigation/open';
import { styles } from '../Transfers.styles';
import { usePeriodLabel } from '../usePeriodLabel';
import type { ViewProps } from './viewProps';

/** A button, and the sheet that it opens: the period's total by program. */
export function SharesSheet({
  view,
  summary,
  onChange,
}: ViewProps & { summary?: TransfersSummary }) {
  const { t } = useTranslation('transfers');
  const { language } = useFormats();
  const today = useToday();
  const labelOf = usePeriodLabel();
  const [isOpen, setIsOpen] = useState(false);
  if (!summary || summary.programs.length < 2) {
    return null;
  }
  const { programs } = summary;
  const year = yearOf(view.period.kind === 'all' ? today : earliest(summary.from, today));

  function open(program: ProgramTotal) {
    setIsOpen(false);
    if (view.scope === 'federal') {
      openRoute('TransferProgram', { programId: program.programId, year });
    } else {
      // Money shown apart comes in no instalments, so its programs have no page.
      onChange({ programs: [program] });
    }
  }

  return (
    <>
      <ActionButton
        kind="outlined"
        icon="chart-donut"
        label={t('shares.label')}
        style={styles.breakdown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomPanel
          title={t('shares.label')}
          caption={labelOf(view.period)}
          onClose={() => setIsOpen(false)}
        >
          <DonutChart
            title={t('shares.label')}
            slices={programs.map(each => ({
              label: programName(each, language),
              cents: each.cents,
              onPress: () => open(each),
            }))}
          />
        </BottomPanel>
      )}
    </>
  );
}
