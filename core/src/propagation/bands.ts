/** The predicted bands, in ascending frequency. */
export const HF_BANDS = ['80m', '60m', '40m', '30m', '20m', '17m', '15m', '12m', '10m'] as const;

export type HfBand = (typeof HF_BANDS)[number];

/** The frequency at which each band is predicted. */
export const BAND_FREQUENCIES_MHZ: Record<HfBand, number> = {
  '80m': 3.6,
  '60m': 5.36,
  '40m': 7.1,
  '30m': 10.12,
  '20m': 14.1,
  '17m': 18.1,
  '15m': 21.1,
  '12m': 24.92,
  '10m': 28.2,
};

export function mapBands<Value>(getValue: (band: HfBand, bandIndex: number) => Value): Record<HfBand, Value> {
  const valueByBand = {} as Record<HfBand, Value>;
  HF_BANDS.forEach((band, bandIndex) => {
    valueByBand[band] = getValue(band, bandIndex);
  });
  return valueByBand;
}
