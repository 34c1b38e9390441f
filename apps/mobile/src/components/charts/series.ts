import type { Tone } from '../../theme';

export interface Column {
  /** Short, for the axis. */
  label: string;
  /** In full, for the tapped value and screen readers. */
  name?: string;
}

export interface Series {
  label: string;
  tone: Tone;
  /** One for each column. Null is unknown, and leaves a gap. */
  values: readonly (number | null)[];
  dashed?: boolean;
}

export interface Plot {
  width: number;
  /** The centre of each column. */
  centres: number[];
  heightOf: (value: number) => number;
}

export const PLOT_HEIGHT = 112;
