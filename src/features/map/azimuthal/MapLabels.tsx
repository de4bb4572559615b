import { Text } from 'react-native-svg';
import { fontFamilies } from '../../../ui/tokens';
import { mapColors } from '../mapLayers';
import type { Label } from './layOutLabels';

/** react-native-svg has no `paint-order`, so the halo is a second element. */
function MapLabel({ text, x, y, fontSize, color }: Label) {
  const textProps = {
    x,
    y: y + 0.35 * fontSize,
    fontSize,
    fontFamily: fontFamilies.mono,
    textAnchor: 'middle',
  } as const;
  return (
    <>
      <Text {...textProps} stroke={mapColors.halo} strokeWidth={2.4} strokeLinejoin="round">
        {text}
      </Text>
      <Text {...textProps} fill={color}>
        {text}
      </Text>
    </>
  );
}

export function MapLabels({ labels }: { labels: Label[] }) {
  return labels.map((label, index) => <MapLabel key={index} {...label} />);
}
