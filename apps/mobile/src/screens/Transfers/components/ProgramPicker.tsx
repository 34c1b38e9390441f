import {
  type ProgramRef,
  programName,
  type TransferFilter,
} from '@monitor-fiscal/domain/transfers';
import { View } from 'react-native';
import { AppText, Icon, LoadFailure, Skeleton, Tappable } from '../../../components';
import { useFormats } from '../../../hooks/useFormats';
import { useProgramChoices } from '../../../hooks/useTransfers';
import { styles } from '../Transfers.styles';

interface Props {
  among: Pick<TransferFilter, 'fund' | 'scope'>;
  chosen: ProgramRef[];
  onChange: (chosen: ProgramRef[]) => void;
}

export function ProgramPicker({ among, chosen, onChange }: Props) {
  const { language } = useFormats();
  const { data, error, refresh } = useProgramChoices(among);
  if (!data) {
    return error ? <LoadFailure error={error} onRetry={refresh} /> : <Skeleton cards={1} />;
  }
  return (
    <View>
      {data.items.map(program => {
        const others = chosen.filter(each => each.programId !== program.programId);
        const checked = others.length < chosen.length;
        return (
          <Tappable
            key={program.programId}
            role="checkbox"
            aria-checked={checked}
            style={styles.choice}
            onPress={() => onChange(checked ? others : [...others, program])}
          >
            <Icon
              name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
              size={24}
              tone={checked ? 'primary' : 'muted'}
            />
            <AppText variant="small" style={styles.fills}>
              {programName(program, language)}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}
