import { Circle, Text } from 'react-native-svg';
import { fontFamilies } from '../../../ui/tokens';
import { CITY_DOT_RADIUS, mapColors } from '../mapLayers';
import type { Label } from './layOutLabels';

/** react-native-svg has no `paint-order`, so the halo is a second element. */
export function MapLabel({ text, x, y, fontSize, color, cityPoint }: Label) {
  const textProps = {
    x,
    y: y + 0.35 * fontSize,
    fontSize,
    fontFamily: fontFamilies.mono,
    textAnchor: 'middle',
  } as const;
  return (
    <>
      {cityPoint && <Circle cx={cityPoint[0]} cy={cityPoint[1]} r={CITY_DOT_RADIUS} fill={color} />}
      <Text {...textProps} stroke={mapColors.halo} strokeWidth={2.4} strokeLinejoin="round">
        {text}
      </Text>
      <Text {...textProps} fill={color}>
        {text}
      </Text>
    </>
  );
}
