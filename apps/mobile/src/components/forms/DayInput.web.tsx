import { space, tones, TOUCH_TARGET, typefaces } from '../../theme';
import type { DayInputProps } from './DayInput';

const { fontFamily, fontSize } = typefaces.body.style;
const style = {
  flex: 1,
  minWidth: 0,
  minHeight: TOUCH_TARGET,
  padding: `0 ${space.sm}px 0 12px`,
  border: 0,
  background: 'none',
  color: tones.neutral.text,
  fontFamily,
  fontSize,
};

export function DayInput({ label, value, onChange, min, max }: DayInputProps) {
  return (
    <input
      type="date"
      aria-label={label}
      value={value ?? ''}
      min={min}
      max={max ?? '2199-12-31'}
      onChange={event => onChange(event.target.value || null)}
      style={style}
    />
  );
}
