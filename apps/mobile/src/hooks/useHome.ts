import { homeSummary } from '../repositories/home';
import { useReading } from './useReading';

export const useHome = () => useReading(homeSummary);
