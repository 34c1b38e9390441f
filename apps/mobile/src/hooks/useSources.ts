import { sourceStates } from '../repositories/sources';
import { useReading } from './useReading';

export const useSources = () => useReading(sourceStates, { quiet: true });
