import { indicatorRead, indicatorsRead } from '../repositories/indicators';
import { useReading } from './useReading';

export const useIndicators = () => useReading(indicatorsRead());

export const useIndicator = (id: string) => useReading(indicatorRead(id));
