export * from './CompassChart';
export * from './TrendChart';
