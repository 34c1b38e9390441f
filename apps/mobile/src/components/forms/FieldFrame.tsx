import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { styles } from './Field.styles';
import { useFaultInView } from './useFaultInView';

export interface FieldWords {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above a field, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: FieldWords & { children: ReactNode }) {
  const remark = error ?? hint;
  const ref = useFaultInView(error !== undefined);
  return (
    <View ref={ref} style={styles.field}>
      <AppText variant="smallStrong">{label}</AppText>
      {children}
      {remark !== undefined && (
        <AppText
          key={error}
          role={error ? 'alert' : undefined}
          variant="small"
          tone={error ? 'bad' : 'muted'}
        >
          {remark}
        </AppText>
      )}
    </View>
  );
}
