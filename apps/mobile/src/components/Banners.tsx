import type { SourceId } from '@monitor-fiscal/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOnline } from '../api/connection';
import { useFormats } from '../hooks/useFormats';
import { useMe } from '../hooks/useMe';
import { useSources } from '../hooks/useSources';
import { GraceBanner } from '../screens/Gate/components/GraceBanner';
import { AppText } from './AppText';
import { styles } from './Banners.styles';
import { Icon } from './Icon';
import { Notice } from './Notice';

/** The only banner that stays put, since it qualifies everything that scrolls under it. */
export function OfflineStrip({ updatedAt }: { updatedAt: number | null }) {
  const { t } = useTranslation();
  const { moment } = useFormats();
  return useOnline() ? null : (
    <View role="status" style={styles.offline}>
      <Icon name="cloud-off-outline" size={16} tone="inverse" />
      <AppText variant="captionStrong" tone="inverse" style={styles.words}>
        {updatedAt === null ? t('offline') : t('offlineSince', { time: moment(updatedAt) })}
      </AppText>
    </View>
  );
}

const WORST_FIRST = ['failing', 'stale', 'not_read'] as const;

/** One banner for all the module's sources. Several are named on a tap, to keep the page in sight. */
function SourceBanner({ sources }: { sources: readonly SourceId[] }) {
  const { t } = useTranslation('sources');
  const { when, sourceName } = useFormats();
  const [unfolded, setUnfolded] = useState(false);
  const states = useSources().data?.items ?? [];
  const behind = states.filter(sync => sources.includes(sync.sourceId) && sync.state !== 'ok');
  const worst = WORST_FIRST.find(state => behind.some(sync => sync.state === state));
  if (!worst) {
    return null;
  }
  const lines = behind.map(({ sourceId, lastSuccessAt }) =>
    lastSuccessAt
      ? t('lastRead', { source: sourceName(sourceId), time: when(lastSuccessAt) })
      : t('neverRead', { source: sourceName(sourceId) }),
  );
  const folded = lines.length > 1 && !unfolded;
  return (
    <Notice
      tone="warning"
      icon="clock-alert-outline"
      title={t(`banner.${worst}`)}
      onPress={folded ? () => setUnfolded(true) : undefined}
    >
      {folded ? undefined : lines.join('\n')}
    </Notice>
  );
}

/** These scroll away with the page, so they never bury it. */
export function ScrollingBanners({ sources }: { sources?: readonly SourceId[] }) {
  const { t } = useTranslation();
  const { municipality } = useMe();
  return (
    <>
      <GraceBanner />
      {sources && <SourceBanner sources={sources} />}
      {municipality.fictional && (
        <AppText variant="axis" tone="muted" centered style={styles.fictional}>
          {t('fictional')}
        </AppText>
      )}
    </>
  );
}
