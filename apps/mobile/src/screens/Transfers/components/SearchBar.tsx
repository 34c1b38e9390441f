import { MAX_SEARCH_LENGTH } from '@monitor-fiscal/domain/transfers';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconAction } from '../../../components';
import { TextField } from '../../../components/forms/TextField';
import { styles } from '../Transfers.styles';

interface Props {
  q: string;
  onSearch: (q: string) => void;
  onFilter: () => void;
}

const TYPING_PAUSE_MS = 350;

export function SearchBar({ q, onSearch, onFilter }: Props) {
  const { t } = useTranslation('transfers');
  const [typed, setTyped] = useState(q);

  useEffect(() => {
    if (!q) {
      setTyped('');
    }
  }, [q]);

  useEffect(() => {
    const timer = setTimeout(() => onSearch(typed.trim()), typed ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [typed, onSearch]);

  return (
    <View style={styles.line}>
      <View style={styles.fills}>
        <TextField
          search
          label={t('search.label')}
          placeholder={t('search.placeholder')}
          returnKeyType="search"
          maxLength={MAX_SEARCH_LENGTH}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      <IconAction icon="tune-variant" label={t('filter.open')} onPress={onFilter} />
    </View>
  );
}
