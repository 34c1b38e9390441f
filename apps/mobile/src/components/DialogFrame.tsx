import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { styles } from './DialogFrame.styles';
import { Overlay } from './Overlay';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open for as long as it is rendered. */
export function DialogFrame({ title, onClose, children }: Props) {
  return (
    <Overlay label={title} onClose={onClose}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}
