import { RADIANS_PER_DEGREE } from '@callsign-lookup/core';
import { Circle, Path, Text } from 'react-native-svg';
import { colors, fontFamilies } from '../../ui/tokens';

/** How far the scale extends beyond its `radius`. */
export const BEARING_SCALE_WIDTH = 27;

const LABELS = ['N', '30', '60', 'E', '120', '150', 'S', '210', '240', 'W', '300', '330'];
const TICK_COUNT = 36;

function getPoint(bearingDegrees: number, radius: number): [x: number, y: number] {
  const angle = bearingDegrees * RADIANS_PER_DEGREE;
  return [Math.sin(angle) * radius, -Math.cos(angle) * radius];
}

interface BearingScaleProps {
  radius: number;
  /** Rotates each label so that it is upright when a turning scale brings it to the top. */
  hasRadialLabels?: boolean;
}

/** A ring of ticks and bearings outside a circle around the SVG origin. */
export function BearingScale({ radius, hasRadialLabels = false }: BearingScaleProps) {
  const formatPoint = (index: number, length: number) =>
    getPoint((index * 360) / TICK_COUNT, radius + length)
      .map((value) => value.toFixed(1))
      .join(',');
  const ticks = Array.from(
    { length: TICK_COUNT },
    (_, index) => `M${formatPoint(index, 0)}L${formatPoint(index, index % 3 === 0 ? 7 : 4)}`,
  );
  return (
    <>
      <Circle r={radius} fill="none" stroke={colors.controlBorder} />
      <Path d={ticks.join('')} stroke={colors.textMuted} />
      {LABELS.map((label, index) => {
        const bearingDegrees = (index * 360) / LABELS.length;
        const [x, y] = getPoint(bearingDegrees, radius + 19);
        const isCardinal = index % 3 === 0;
        const fontSize = isCardinal ? 13 : 10;
        return (
          <Text
            key={label}
            x={x}
            y={y + 0.35 * fontSize}
            transform={
              hasRadialLabels ? `rotate(${bearingDegrees} ${x.toFixed(1)} ${y.toFixed(1)})` : undefined
            }
            fill={isCardinal ? colors.text : colors.textSecondary}
            fontFamily={fontFamilies.mono}
            fontSize={fontSize}
            textAnchor="middle"
          >
            {label}
          </Text>
        );
      })}
    </>
  );
}
