import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { useColors } from '@/hooks/use-colors';

export function Logo({ size }: { size: number }): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={17} fill={colors.brand} />
      <Path d="M17 14h14a18 18 0 0 1 0 36H17z" fill={colors.onFill} />
      <Path
        d="m24 32 5.5 5.5L40 26"
        fill="none"
        stroke={colors.brand}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
