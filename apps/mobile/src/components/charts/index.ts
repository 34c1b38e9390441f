export { ColumnChart } from './ColumnChart';
export { DonutChart } from './DonutChart';
export { ExecutionRing } from './ExecutionRing';
export { TrendChart } from './TrendChart';
