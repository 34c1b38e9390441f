import type { Chore } from './chore';

export const trackingChores: Chore[] = [];
