import { BAND_FREQUENCIES_MHZ, type HfBand } from './bands';

export const OPERATING_MODES = ['FT8', 'CW', 'SSB'] as const;
export const ANTENNA_TYPES = ['compromise', 'wire', 'beam'] as const;

export type OperatingMode = (typeof OPERATING_MODES)[number];
export type AntennaType = (typeof ANTENNA_TYPES)[number];

export interface OperatingSetup {
  mode: OperatingMode;
  powerWatts: number;
  antenna: AntennaType;
}

/** The lowest signal-to-noise ratio at which each mode is usable. */
export const REQUIRED_SNR_DB_HZ: Record<OperatingMode, number> = { FT8: 13, CW: 24, SSB: 38 };

const REFERENCE_POWER_WATTS = 100;
/** A dipole over ground, at the low angles of DX paths. The other station is assumed to listen on one. */
const DIPOLE_GAIN_DBI = 3;
const ANTENNA_GAINS_DBD: Record<AntennaType, number> = { compromise: -7, wire: 0, beam: 6 };

/** The limits of 47 CFR 97.313. FT8 on 60 m is in the low-power segment; CW and SSB can use the channels. */
const MAX_30M_POWER_WATTS = 200;
const MAX_60M_ERP_WATTS: Record<OperatingMode, number> = { FT8: 9.15, CW: 100, SSB: 100 };

function computePowerGainDb(powerWatts: number): number {
  return 10 * Math.log10(powerWatts / REFERENCE_POWER_WATTS);
}

/** A beam covers 20 to 10 m; its owner is assumed to use a wire on the lower bands. */
function getAntennaGainDbd(antenna: AntennaType, band: HfBand): number {
  const isBelowBeamRange = BAND_FREQUENCIES_MHZ[band] < BAND_FREQUENCIES_MHZ['20m'];
  return ANTENNA_GAINS_DBD[antenna === 'beam' && isBelowBeamRange ? 'wire' : antenna];
}

/**
 * Returns the lowest ratio from `predictBands` at which `band` is open for a setup, within the US power
 * limits, or `null` when the mode is not permitted on `band`.
 */
export function computeOpeningThreshold(
  band: HfBand,
  { mode, powerWatts, antenna }: OperatingSetup,
): number | null {
  if (band === '30m' && mode === 'SSB') return null;
  const legalPowerWatts = band === '30m' ? Math.min(powerWatts, MAX_30M_POWER_WATTS) : powerWatts;
  const erpGainDb = computePowerGainDb(legalPowerWatts) + getAntennaGainDbd(antenna, band);
  const maxErpGainDb = band === '60m' ? computePowerGainDb(MAX_60M_ERP_WATTS[mode]) : Infinity;
  return REQUIRED_SNR_DB_HZ[mode] - Math.min(erpGainDb, maxErpGainDb) - 2 * DIPOLE_GAIN_DBI;
}
