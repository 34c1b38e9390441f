import { useTheme } from 'react-native-paper';

/** Paper follows the system's "reduce motion" setting and stops its own animations. */
export const useReducedMotion = (): boolean => useTheme().animation.scale === 0;
