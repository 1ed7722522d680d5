import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { PhotoKind } from '@/components/formation/identity/photo-kinds';
import { useColors } from '@/hooks/use-colors';

/** `aspectRatio` is width over height, and `coverage` the largest fraction of a side in use. */
const SHAPES: Record<PhotoKind, { aspectRatio: number; coverage: number; cornerRadius: number }> = {
  id_document: { aspectRatio: 1.5, coverage: 0.9, cornerRadius: 16 },
  selfie: { aspectRatio: 0.76, coverage: 0.76, cornerRadius: Infinity },
};

/** Returns the SVG path of the shape for `kind`, centred in an area of the given size. */
function buildOutline(kind: PhotoKind, areaWidth: number, areaHeight: number): string {
  const { aspectRatio, coverage, cornerRadius } = SHAPES[kind];
  const width = coverage * Math.min(areaWidth, areaHeight * aspectRatio);
  const height = width / aspectRatio;
  const radiusX = Math.min(cornerRadius, width / 2);
  const radiusY = Math.min(cornerRadius, height / 2);
  const corner = `a${radiusX} ${radiusY} 0 0 1`;
  return [
    `M${(areaWidth - width) / 2 + radiusX} ${(areaHeight - height) / 2}`,
    `h${width - 2 * radiusX} ${corner} ${radiusX} ${radiusY}`,
    `v${height - 2 * radiusY} ${corner} ${-radiusX} ${radiusY}`,
    `h${2 * radiusX - width} ${corner} ${-radiusX} ${-radiusY}`,
    `v${2 * radiusY - height} ${corner} ${radiusX} ${-radiusY} Z`,
  ].join(' ');
}

/** Dims the camera's picture outside a card or an oval. */
export function FramingGuide({ kind }: { kind: PhotoKind }): ReactElement {
  const colors = useColors();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const outline = buildOutline(kind, width, height);
  return (
    <View
      aria-hidden
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={StyleSheet.absoluteFill}
    >
      <Svg width={width} height={height}>
        <Path
          d={`M0 0 H${width} V${height} H0 Z ${outline}`}
          fillRule="evenodd"
          fill={colors.scrim}
        />
        <Path d={outline} fill="none" stroke={colors.onFill} strokeWidth={3} />
      </Svg>
    </View>
  );
}
