import { programName, programPurpose, type ProgramRef } from '@monitor-fiscal/domain/transfers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components';
import { useFormats } from '../../../hooks/useFormats';
import { styles } from '../Transfers.styles';

interface Props {
  of: ProgramRef & { groupId: number | null };
  /** The amount, which comes before the official name. */
  children: ReactNode;
}

/** The plain name, what it pays for, and the official name last. */
export function ProgramWords({ of, children }: Props) {
  const { t } = useTranslation('transfers');
  const { language } = useFormats();
  const name = programName(of, language);
  const purpose = programPurpose(of, language);
  return (
    <View style={styles.tight}>
      <AppText variant="title" role="heading">
        {name}
      </AppText>
      {purpose !== null && <AppText variant="small">{purpose}</AppText>}
      {children}
      {name !== of.program && (
        <AppText variant="caption" tone="muted" selectable>
          {t('detail.officialName', { name: of.program })}
        </AppText>
      )}
    </View>
  );
}
