export { buildArchive, writeArchive } from './archive';
export { formatApplicationMembers, formatLicenseMembers, formatUsDate } from './formatMembers';
export { generateApplications, generateLicenseChanges, generateLicenses } from './generateRecords';
export { createApplication, createLicense, type FccLicense } from './records';
export { createSampleData, SAMPLE_CALLSIGNS, type SampleData } from './sampleData';
