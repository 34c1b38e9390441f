import { Text, type TextProps } from 'react-native';
import { type TextVariant, type Tone, tones, typefaces } from '../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
}

const CENTERED = { textAlign: 'center' } as const;

export function AppText({ variant = 'body', tone, centered, style, ...props }: Props) {
  const { maxScale, style: typeface } = typefaces[variant];
  const color = tones[tone ?? (variant === 'label' ? 'muted' : 'neutral')].text;
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[typeface, { color }, centered && CENTERED, style]}
      {...props}
    />
  );
}
