export * from './bandOutlook';
export * from './bands';
export * from './circuit';
export * from './operatingSetup';
export * from './pathCoverage';
export * from './predictBands';
export * from './solarData';
