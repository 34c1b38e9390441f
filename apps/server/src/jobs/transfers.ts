import type { Chore } from './chore';

export const transfersChores: Chore[] = [];
