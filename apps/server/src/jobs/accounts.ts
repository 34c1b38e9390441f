import type { Chore } from './chore';

export const accountsChores: Chore[] = [];
