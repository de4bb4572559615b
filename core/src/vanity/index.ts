export * from './addYears';
