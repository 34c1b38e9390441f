import {
  type ProgramRef,
  programName,
  type TransferFilter,
} from '@monitor-fiscal/domain/transfers';
import { View } from 'react-native';
import { ChoiceRow, LoadFailure, Skeleton } from '../../../components';
import { useFormats } from '../../../hooks/useFormats';
import { useProgramChoices } from '../../../hooks/useTransfers';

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
          <ChoiceRow
            key={program.programId}
            role="checkbox"
            label={programName(program, language)}
            checked={checked}
            onPress={() => onChange(checked ? others : [...others, program])}
          />
        );
      })}
    </View>
  );
}
