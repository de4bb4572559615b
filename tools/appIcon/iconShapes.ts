import { accentColors } from '../../src/ui/tokens';

/** The side of an Android adaptive icon. A launcher's mask always keeps the central circle of diameter 66. */
export const CANVAS_SIZE = 108;

const CENTER = CANVAS_SIZE / 2;
const WAVE_HALF_ANGLE_RADIANS = 0.56;

/** Returns one arc on each side of the center. */
function drawWavePair(radius: number): string {
  const offsetX = radius * Math.cos(WAVE_HALF_ANGLE_RADIANS);
  const offsetY = radius * Math.sin(WAVE_HALF_ANGLE_RADIANS);
  const formatPoint = (x: number, y: number) => `${(CENTER + x).toFixed(2)},${(CENTER + y).toFixed(2)}`;
  return [1, -1]
    .map((sign) => {
      const start = formatPoint(sign * offsetX, -sign * offsetY);
      return `M${start}A${radius},${radius} 0 0 1 ${formatPoint(sign * offsetX, sign * offsetY)}`;
    })
    .join('');
}

/** The operator's slashed zero between radio waves, as strokes that SVG and Android vector drawables both accept. */
export const ICON_STROKES = [
  {
    pathData: 'M43.5,46A10.5,10.5 0 0 1 64.5,46V62A10.5,10.5 0 0 1 43.5,62ZM62.5,41.5L45.5,66.5',
    color: accentColors.US,
    width: 5.4,
  },
  { pathData: drawWavePair(22) + drawWavePair(30), color: accentColors.DX, width: 3.4 },
];
