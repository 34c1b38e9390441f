import type { SourceSync } from '@monitor-fiscal/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, InfoCard, StatusChip } from '../../../components';
import { useFormats } from '../../../hooks/useFormats';
import { styles } from './Cards.styles';

const STATE_TONES = { stale: 'warning', failing: 'bad', not_read: 'muted' } as const;

export function SourcesCard({ sources }: { sources: SourceSync[] }) {
  const { t } = useTranslation(['home', 'sources']);
  const { sourceName, moment, relativeDay } = useFormats();
  return (
    <InfoCard label={t('sources.label')}>
      {sources.map(({ sourceId, state, lastSuccessAt, dataUpTo }) => (
        <View key={sourceId} testID={`source-${sourceId}`} style={styles.source}>
          <AppText variant="small">{sourceName(sourceId)}</AppText>
          {lastSuccessAt !== null && (
            <AppText variant="caption" tone="muted">
              {t('sources.updated', { time: moment(lastSuccessAt) })}
              {dataUpTo !== null && ` · ${t('sources.upTo', { day: relativeDay(dataUpTo) })}`}
            </AppText>
          )}
          {state !== 'ok' && (
            <StatusChip label={t(`sources:state.${state}`)} tone={STATE_TONES[state]} />
          )}
        </View>
      ))}
    </InfoCard>
  );
}
