import { rangeOf, SCOPE_NAMES } from '@monitor-fiscal/domain/transfers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ListRow, MenuSection, Money } from '../../../components';
import { BottomPanel } from '../../../components/BottomPanel';
import { useFormats } from '../../../hooks/useFormats';
import { useToday } from '../../../hooks/useToday';
import { useMoneyApart } from '../../../hooks/useTransfers';
import { styles } from '../Transfers.styles';
import { usePeriodLabel } from '../usePeriodLabel';
import type { ViewProps } from './viewProps';

/** Money that people expect in the total, with the reason it is not there. */
export function ApartSheet({ view: { fund, period }, onChange }: ViewProps) {
  const { t } = useTranslation('transfers');
  const { language } = useFormats();
  const [open, setOpen] = useState(false);
  const labelOf = usePeriodLabel();
  const apart = useMoneyApart(rangeOf(period, useToday())).data;
  const withheld = (
    [
      ['discount', apart?.discountCents],
      ['withheld', apart?.withheldCents],
    ] as const
  ).filter(([, cents]) => cents && fund !== 'education');
  const elsewhere = (
    [
      ['shared_tax', apart?.sharedTaxCents],
      ['school', apart?.schoolCents],
    ] as const
  ).filter(([, cents]) => cents && fund !== 'health');
  if (withheld.length + elsewhere.length === 0) {
    return null;
  }
  return (
    <>
      <ActionButton
        kind="outlined"
        icon="call-split"
        label={t('apart.label')}
        style={styles.breakdown}
        onPress={() => setOpen(true)}
      />
      {open && (
        <BottomPanel
          title={t('apart.label')}
          caption={`${labelOf(period)} · ${t('apart.meaning')}`}
          onClose={() => setOpen(false)}
        >
          <MenuSection>
            {elsewhere.map(([scope, cents = null]) => (
              <ListRow
                key={scope}
                title={SCOPE_NAMES[scope][language]}
                caption={t(`apart.${scope}Caption`)}
                trailing={<Money cents={cents} tone="primary" />}
                onPress={() => {
                  setOpen(false);
                  onChange({ fund: 'education', scope });
                }}
              />
            ))}
            {withheld.map(([kind, cents = null]) => (
              <ListRow
                key={kind}
                title={t(`apart.${kind}`)}
                caption={t(`apart.${kind}Caption`)}
                trailing={<Money cents={cents} tone="muted" />}
              />
            ))}
          </MenuSection>
        </BottomPanel>
      )}
    </>
  );
}
