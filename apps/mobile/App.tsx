import './src/api/validation';
import { useEffect } from 'react';
import { StatusBar, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { styles } from './App.styles';
import { useConnectionWatch } from './src/api/connection';
import { ConfirmHost } from './src/components/ConfirmHost';
import { paperIcons } from './src/components/Icon';
import { ToastHost } from './src/components/ToastHost';
import { RootGate } from './src/screens/Gate/RootGate';
import { restoreLanguage } from './src/stores/language';
import { paperTheme } from './src/theme';

export default function App() {
  useConnectionWatch();
  useEffect(() => void restoreLanguage(), []);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.surround}>
      <StatusBar barStyle="light-content" />
      <View style={styles.column}>
        <PaperProvider theme={paperTheme} settings={paperIcons}>
          <RootGate />
          <ToastHost />
          <ConfirmHost />
        </PaperProvider>
      </View>
    </SafeAreaProvider>
  );
}
