export * from './angles';
export * from './format';
export * from './greatCircle';
export * from './locator';
export * from './locatorInput';
export * from './magneticField';
export * from './position';
export * from './stationPath';
