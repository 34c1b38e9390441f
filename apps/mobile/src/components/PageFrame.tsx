import type { SourceId } from '@monitor-fiscal/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { reloadShownReadings } from '../api/queryClient';
import type { Reading } from '../hooks/useReading';
import { usePlace, useStage } from '../navigation/context';
import { checkStandingQuietly } from '../session/standing';
import { OfflineStrip, ScrollingBanners } from './Banners';
import type { IconActionProps } from './Buttons';
import { styles } from './PageFrame.styles';
import { type HeaderProps, PageHeader } from './PageHeader';
import { LoadFailure, Skeleton } from './States';

export interface FrameProps<Data = unknown> extends HeaderProps {
  /** Brings refresh, the skeleton, the error with retry, and the offline strip's time. */
  reading?: Reading<Data>;
  /** The official sources behind the page, for the stale banner. */
  sources?: readonly SourceId[];
  /** Switches and filters. They stay in place in every state. */
  controls?: ReactNode;
  /** Fixed under the page. */
  footer?: ReactNode;
  floating?: ReactNode;
}

/** Refreshes everything on screen, the subscription's banner included. */
function refreshPage(reading: Reading<unknown>) {
  checkStandingQuietly();
  return Promise.all([reading.refresh(), reloadShownReadings()]);
}

export function PageFrame(props: FrameProps & { children: ReactNode }) {
  const { title, actions = [], reading, footer, floating, children } = props;
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { aboveTabs } = usePlace();
  const refresh: IconActionProps[] = reading
    ? [
        {
          icon: 'refresh',
          label: t('refresh'),
          busy: reading.refreshing,
          onPress: () => refreshPage(reading),
        },
      ]
    : [];

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <PageHeader title={title} actions={[...actions, ...refresh]} />
      <OfflineStrip updatedAt={reading?.updatedAt ?? null} />
      <View role="main" style={[styles.frame, !aboveTabs && { paddingBottom: bottom }]}>
        <View style={styles.frame}>
          {children}
          {floating && <View style={styles.floating}>{floating}</View>}
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

/** What every page starts with: banners, controls, and the state of a reading that has no data. */
export function PageTop({ reading, sources, controls }: FrameProps) {
  const waiting = reading !== undefined && reading.data === undefined;
  return (
    <>
      {useStage() === 'open' && <ScrollingBanners sources={sources} />}
      {controls}
      {waiting &&
        (reading.error && !reading.refreshing ? (
          <LoadFailure error={reading.error} onRetry={() => refreshPage(reading)} />
        ) : (
          <Skeleton />
        ))}
    </>
  );
}

/** The props that a page's scroll view and its list have in common. */
export function useScrolling({ reading, floating }: FrameProps) {
  const [pulled, setPulled] = useState(false);
  return {
    keyboardShouldPersistTaps: 'handled' as const,
    // Lets a keyboard scroll a page that has nothing to focus.
    tabIndex: Platform.OS === 'web' ? (0 as const) : undefined,
    contentContainerStyle: [styles.content, Boolean(floating) && styles.clearOfFloating],
    refreshControl: reading && (
      <RefreshControl
        refreshing={pulled}
        onRefresh={() => {
          setPulled(true);
          void refreshPage(reading).finally(() => setPulled(false));
        }}
      />
    ),
  };
}
