import { type StyleProp, type TextStyle, useWindowDimensions } from 'react-native';
import { space, type TextVariant, type Tone, typefaces, WIDEST_PAGE } from '../theme';
import { AppText } from './AppText';

/** Around a row's text: the page's and the card's padding, and the row's dot. */
const MARGINS = 4 * space.md + space.lg;
/** Inter's tabular digits with their separators, as a share of the font's size. */
const CHARACTER_WIDTH = 0.58;

interface Props {
  variant: TextVariant;
  tone?: Tone;
  style?: StyleProp<TextStyle>;
  children: string;
}

/** Shrinks to fit a card, since a figure that broke across lines would read as a smaller one. */
export function FigureText({ style, ...text }: Props) {
  const { shownSize, style: typeface } = typefaces[text.variant];
  const room = Math.min(useWindowDimensions().width, WIDEST_PAGE) - MARGINS;
  const fit = room / (text.children.length * CHARACTER_WIDTH * shownSize);
  return <AppText {...text} style={[style, fit < 1 && { fontSize: typeface.fontSize * fit }]} />;
}
