import type { Tone } from '../../ui/tone';

interface IndexLevel {
  minValue: number;
  range: string;
  meaning: string;
  tone: Tone;
}

export interface SolarIndex {
  key: 'solarFlux' | 'aIndex' | 'kIndex';
  abbreviation: string;
  title: string;
  explanation: string;
  /** In ascending order of `minValue`. */
  levels: IndexLevel[];
}

export const SOLAR_INDICES: SolarIndex[] = [
  {
    key: 'solarFlux',
    abbreviation: 'SFI',
    title: 'Solar flux (SFI)',
    explanation:
      'How hard the sun is charging the ionosphere. Higher is better: it opens the higher bands and keeps them open later.',
    levels: [
      { minValue: 0, range: '0–89', meaning: 'Low. Look on 20\u00A0m and the lower bands.', tone: 'warning' },
      { minValue: 90, range: '90–149', meaning: 'Moderate. 17 and 15\u00A0m open by day.', tone: 'positive' },
      { minValue: 150, range: '150+', meaning: 'High. 12 and 10\u00A0m open worldwide.', tone: 'positive' },
    ],
  },
  {
    key: 'aIndex',
    abbreviation: 'A',
    title: 'A index',
    explanation:
      "How disturbed the Earth's magnetic field was over a whole day. Lower is better. A high A with a low K means the bands are still recovering.",
    levels: [
      { minValue: 0, range: '0–15', meaning: 'Quiet or unsettled. Normal conditions.', tone: 'positive' },
      { minValue: 16, range: '16–29', meaning: 'Active. DX is weaker than usual.', tone: 'warning' },
      { minValue: 30, range: '30+', meaning: 'Storm. Allow a day or two to recover.', tone: 'error' },
    ],
  },
  {
    key: 'kIndex',
    abbreviation: 'K',
    title: 'K index',
    explanation:
      'The same disturbance over the last three hours, from 0 to 9. Lower is better. Check it first when the bands suddenly go quiet.',
    levels: [
      { minValue: 0, range: '0–2', meaning: 'Quiet. Signals are steady.', tone: 'positive' },
      { minValue: 3, range: '3–4', meaning: 'Unsettled or active. Polar paths fade.', tone: 'warning' },
      { minValue: 5, range: '5–9', meaning: 'Storm. High bands and polar paths can close.', tone: 'error' },
    ],
  },
];

export function findIndexLevel({ levels }: SolarIndex, value: number | null): IndexLevel | undefined {
  return levels.filter(({ minValue }) => value !== null && value >= minValue).pop();
}
