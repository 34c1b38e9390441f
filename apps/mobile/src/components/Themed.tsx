import type { ReactNode } from 'react';
import { PaperProvider, ThemeProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { paperTheme } from '../theme';
import { paperIcons } from './Icon';

const stillTheme = { ...paperTheme, animation: { scale: 0 } };

export function Themed({ children }: { children: ReactNode }) {
  // Given a theme, PaperProvider ignores "reduce motion" and resets the scale, so it is set inside.
  const theme = useReducedMotion() ? stillTheme : paperTheme;
  return (
    <PaperProvider theme={paperTheme} settings={paperIcons}>
      <ThemeProvider theme={theme}>{children}</ThemeProvider>
    </PaperProvider>
  );
}
