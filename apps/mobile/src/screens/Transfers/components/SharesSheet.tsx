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
import { View } from 'react-native';
import { ActionButton, AppText, LabelledBar, Money, Tappable } from '../../../components';
import { BottomPanel } from '../../../components/BottomPanel';
import { DonutChart } from '../../../components/charts/DonutChart';
import { useFormats } from '../../../hooks/useFormats';
import { useToday } from '../../../hooks/useToday';
import { openRoute } from '../../../navigation/open';
import { styles } from '../Transfers.styles';
import type { ViewProps } from './viewProps';

/** A button, and the sheet that it opens: the period's total by program. */
export function SharesSheet({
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

  function open(program: ProgramTotal) {
    setListsAll(false);
    if (view.scope === 'federal') {
      openRoute('TransferProgram', { programId: program.programId, year });
    } else {
      // Money shown apart comes in no instalments, so its programs have no page.
      onChange({ programs: [program] });
    }
  }

  const bars = programs.map((program, index) => {
    const share = shares?.[index];
    return (
      <Tappable key={program.programId} style={styles.share} onPress={() => open(program)}>
        <LabelledBar
          label={programName(program, language)}
          value={share === undefined ? <Money short cents={program.cents} /> : percent(share)}
          fraction={(share ?? 0) / 100}
        />
      </Tappable>
    );
  });

  return (
    <>
      <ActionButton
        kind="outlined"
        icon="chart-donut"
        label={t('shares.label')}
        style={styles.breakdown}
        onPress={() => setListsAll(true)}
      />
      {listsAll && (
        <BottomPanel title={t('shares.label')} onClose={() => setListsAll(false)}>
          <DonutChart
            title={t('shares.label')}
            slices={programs.map(each => ({
              label: programName(each, language),
              cents: each.cents,
            }))}
          />
          <AppText variant="label">{t('shares.choose')}</AppText>
          <View>{bars}</View>
        </BottomPanel>
      )}
    </>
  );
}
