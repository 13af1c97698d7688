export * from './followups';
export * from './holidays';
export * from './pairings';
export * from './purchases';
export * from './readings';
export * from './refusals';
export * from './shared';
