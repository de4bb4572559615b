import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../ui/tokens';
import { BEARING_SCALE_WIDTH, BearingScale } from '../map/BearingScale';

const DIAMETER = 220;
const INDEX_HEIGHT = 10;
const RADIUS = DIAMETER / 2 - INDEX_HEIGHT - BEARING_SCALE_WIDTH;
const SVG_PROPS = {
  width: DIAMETER,
  height: DIAMETER,
  viewBox: `${-DIAMETER / 2} ${-DIAMETER / 2} ${DIAMETER} ${DIAMETER}`,
};

const SCALE = (
  <Svg {...SVG_PROPS}>
    <Circle r={RADIUS} fill={colors.background} />
    <BearingScale radius={RADIUS} hasRadialLabels />
  </Svg>
);

const INDEX_MARK = (
  <Svg {...SVG_PROPS}>
    <Path d={`M-7,${-DIAMETER / 2}h14l-7,${INDEX_HEIGHT}z`} fill={colors.text} />
    <Path d={`M0,${-RADIUS}V0`} stroke={colors.textMuted} strokeDasharray="2 4" />
  </Svg>
);

const Needle = memo(function Needle({ color }: { color: string }) {
  return (
    <Svg {...SVG_PROPS}>
      <Path d={`M0,${2 - RADIUS}l11,30l-8.5,-5V${RADIUS / 2}h-5V${27 - RADIUS}l-8.5,5z`} fill={color} />
      <Circle r={5} fill={colors.background} stroke={color} strokeWidth={2.5} />
    </Svg>
  );
});

interface DialFaceProps {
  /** `null` keeps north at the top and hides the index mark. */
  headingDegrees: number | null;
  bearingDegrees: number;
  needleColor: string;
}

function getRotationStyle(degrees: number) {
  return [StyleSheet.absoluteFill, { transform: [{ rotate: `${degrees.toFixed(1)}deg` }] }];
}

/** A new heading changes two transforms; the SVG content does not render again. */
export function DialFace({ headingDegrees, bearingDegrees, needleColor }: DialFaceProps) {
  return (
    <View aria-hidden style={styles.face}>
      <View testID="dial-scale" style={getRotationStyle(-(headingDegrees ?? 0))}>
        {SCALE}
      </View>
      {headingDegrees !== null && <View style={StyleSheet.absoluteFill}>{INDEX_MARK}</View>}
      <View testID="dial-needle" style={getRotationStyle(bearingDegrees - (headingDegrees ?? 0))}>
        <Needle color={needleColor} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ face: { width: DIAMETER, height: DIAMETER, overflow: 'hidden' } });
