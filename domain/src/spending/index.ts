export * from './contracts';
export * from './monthlySpending';
