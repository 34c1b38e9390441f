import { Platform, View, type ViewProps } from 'react-native';

// gifted-charts wraps what it draws in a nameless pressable, on which a keyboard would stop.
const INERT = Platform.OS === 'web' ? { inert: true } : {};

/** A drawing whose meaning is also in words: no screen reader or keyboard enters it. */
export const Decoration = (props: ViewProps) => <View aria-hidden {...INERT} {...props} />;
