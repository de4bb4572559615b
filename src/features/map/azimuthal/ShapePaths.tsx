import { useMemo } from 'react';
import { Path } from 'react-native-svg';
import type { MapShapes, ShapeLayer } from '../mapLayers';
import { projectShapes, type AzimuthalView } from './azimuthalView';

interface ShapePathsProps {
  view: AzimuthalView;
  shapes: MapShapes;
  layers: ShapeLayer[];
}

export function ShapePaths({ view, shapes, layers }: ShapePathsProps) {
  const pathData = useMemo(() => projectShapes(view, shapes), [view, shapes]);
  return layers.map(
    ({ shape, color, opacity, strokeWidth }, index) =>
      pathData[shape] !== undefined && (
        <Path
          key={index}
          testID={`azimuthal-${shape}`}
          d={pathData[shape]}
          {...(strokeWidth === undefined
            ? { fill: color, fillOpacity: opacity }
            : { fill: 'none', stroke: color, strokeOpacity: opacity, strokeWidth, strokeLinejoin: 'bevel' })}
        />
      ),
  );
}
