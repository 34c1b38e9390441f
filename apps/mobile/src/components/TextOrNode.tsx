import type { ComponentProps } from 'react';
import { AppText } from './AppText';

/** For slots that take either plain text, which gets this style, or a ready element. */
export function TextOrNode({ children, ...props }: ComponentProps<typeof AppText>) {
  return typeof children === 'string' || typeof children === 'number' ? (
    <AppText {...props}>{children}</AppText>
  ) : (
    children
  );
}
