export * from './commonIntervals';
export * from './sunPosition';
export * from './sunTimes';
