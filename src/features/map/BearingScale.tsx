import { RADIANS_PER_DEGREE } from '@callsign-lookup/core';
import { Circle, Path, Text } from 'react-native-svg';
import { colors, fontFamilies } from '../../ui/tokens';

/** How far the scale extends beyond its `radius`. */
export const BEARING_SCALE_WIDTH = 27;

const LABELS = ['N', '30', '60', 'E', '120', '150', 'S', '210', '240', 'W', '300', '330'];
const TICK_COUNT = 36;

function formatPoint(bearingDegrees: number, radius: number): string {
  const angle = bearingDegrees * RADIANS_PER_DEGREE;
  return `${(Math.sin(angle) * radius).toFixed(1)} ${(-Math.cos(angle) * radius).toFixed(1)}`;
}

interface BearingScaleProps {
  radius: number;
  /** Rotates each label so that it is upright when a turning scale brings it to the top. */
  hasRadialLabels?: boolean;
}

/** A ring of ticks and bearings outside a circle around the SVG origin. */
export function BearingScale({ radius, hasRadialLabels = false }: BearingScaleProps) {
  const ticks = Array.from({ length: TICK_COUNT }, (_, index) => {
    const bearingDegrees = (index * 360) / TICK_COUNT;
    return `M${formatPoint(bearingDegrees, radius)}L${formatPoint(bearingDegrees, radius + (index % 3 === 0 ? 7 : 4))}`;
  });
  return (
    <>
      <Circle r={radius} fill="none" stroke={colors.controlBorder} />
      <Path d={ticks.join('')} stroke={colors.textMuted} />
      {LABELS.map((label, index) => {
        const bearingDegrees = (index * 360) / LABELS.length;
        const isCardinal = index % 3 === 0;
        const fontSize = isCardinal ? 13 : 10;
        return (
          <Text
            key={label}
            dy={0.35 * fontSize}
            transform={`translate(${formatPoint(bearingDegrees, radius + 19)}) rotate(${hasRadialLabels ? bearingDegrees : 0})`}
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
