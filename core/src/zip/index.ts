export { findZipCentre } from './findZipCentre';
