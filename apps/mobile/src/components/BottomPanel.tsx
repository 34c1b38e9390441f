import Sheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { styles } from './BottomPanel.styles';
import { IconAction } from './Buttons';
import { FaultContext, useFaultScrolling } from './forms/useFaultInView';
import { Overlay } from './Overlay';
import { styles as frameStyles } from './PageFrame.styles';

interface Props {
  title: string;
  caption?: string;
  onClose: () => void;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  /** For a form: how often it was submitted. Each time, its first field in error comes into view. */
  attempts?: number;
  children: ReactNode;
}

const ROOM_ABOVE = 56;

const Backing = () => <View style={styles.backing} />;
const Handle = () => <View style={styles.handle} />;

/** A bottom sheet, as tall as its content, and open for as long as it is rendered. */
export function BottomPanel({ title, caption, onClose, footer, attempts = 0, children }: Props) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [room, setRoom] = useState(useWindowDimensions().height);
  const { scrollRef, showFault } = useFaultScrolling(attempts);
  return (
    <Overlay label={title} onClose={onClose}>
      <GestureHandlerRootView
        style={styles.column}
        onLayout={event => setRoom(event.nativeEvent.layout.height)}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Sheet
          enablePanDownToClose
          enableContentPanningGesture={false}
          onClose={onClose}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          backgroundComponent={Backing}
          handleComponent={Handle}
        >
          <BottomSheetView style={{ maxHeight: room - top - ROOM_ABOVE, paddingBottom: bottom }}>
            <View style={styles.head}>
              <AppText variant="title" role="heading" style={styles.title}>
                {title}
              </AppText>
              <IconAction icon="close" tone="muted" label={t('close')} onPress={onClose} />
            </View>
            <ScrollView
              ref={scrollRef}
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled"
            >
              {caption !== undefined && (
                <AppText variant="small" tone="muted">
                  {caption}
                </AppText>
              )}
              <FaultContext value={showFault}>{children}</FaultContext>
            </ScrollView>
            {footer && <View style={frameStyles.footer}>{footer}</View>}
          </BottomSheetView>
        </Sheet>
      </GestureHandlerRootView>
    </Overlay>
  );
}
