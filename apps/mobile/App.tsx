import './src/api/validation';
import { useEffect } from 'react';
import { StatusBar, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { styles } from './App.styles';
import { useConnectionWatch } from './src/api/connection';
import { ConfirmHost } from './src/components/ConfirmHost';
import { Themed } from './src/components/Themed';
import { ToastHost } from './src/components/ToastHost';
import { RootGate } from './src/screens/Gate/RootGate';
import { restoreLanguage } from './src/stores/language';

export default function App() {
  useConnectionWatch();
  useEffect(() => void restoreLanguage(), []);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.surround}>
      <StatusBar barStyle="light-content" />
      <View style={styles.column}>
        <Themed>
          <RootGate />
          <ToastHost />
          <ConfirmHost />
        </Themed>
      </View>
    </SafeAreaProvider>
  );
}
