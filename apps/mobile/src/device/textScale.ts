import { PixelRatio } from 'react-native';

/** How much larger than usual this person wants text. */
export const textScale: number = PixelRatio.getFontScale();

/** The part of that which styles must apply. A phone enlarges text by itself. */
export const styleScale: number = 1;
