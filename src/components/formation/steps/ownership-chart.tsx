import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { useColors } from '@/hooks/use-colors';
import { formatCount, formatNumber } from '@/lib/format';

const SIZE = 112;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 14;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SLICE_GAP = 2;
/** The largest total that fits inside the ring at full text size. */
const LARGE_TEXT_MAX_COUNT = 999_999;
const SLICE_COLORS = [
  '#4B5BE8',
  '#1FA8BF',
  '#E59A2B',
  '#D9559B',
  '#2FA866',
  '#8E62E3',
  '#E0654A',
  '#7482A6',
];

export function getSliceColor(index: number): string {
  return SLICE_COLORS[index % SLICE_COLORS.length] as string;
}

function sumCounts(counts: number[]): number {
  return counts.reduce((total, count) => total + count, 0);
}

/** A ring with one slice for each holding. The list of shareholders is its legend. */
export function OwnershipChart({ shareCounts }: { shareCounts: number[] }): ReactElement {
  const colors = useColors();
  const totalCount = sumCounts(shareCounts);
  const gap = shareCounts.filter(Boolean).length > 1 ? SLICE_GAP : 0;
  const ring = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
  const getArcLength = (count: number): number => (count / totalCount) * CIRCUMFERENCE;

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatCount(totalCount, 'share')} in total`}
      style={styles.chart}
    >
      <Svg width={SIZE} height={SIZE} style={styles.ring}>
        {totalCount === 0 && <Circle {...ring} stroke={colors.inset} />}
        {shareCounts.map(
          (count, index) =>
            count > 0 && (
              <Circle
                key={index}
                {...ring}
                stroke={getSliceColor(index)}
                strokeDasharray={[Math.max(getArcLength(count) - gap, 1), CIRCUMFERENCE]}
                strokeDashoffset={-getArcLength(sumCounts(shareCounts.slice(0, index)))}
              />
            ),
        )}
      </Svg>
      <View aria-hidden>
        <AppText
          variant={totalCount > LARGE_TEXT_MAX_COUNT ? 'label' : 'heading'}
          allowFontScaling={false}
          isCentered
          isTabular
        >
          {formatNumber(totalCount)}
        </AppText>
        <AppText variant="detail" color="textSecondary" allowFontScaling={false} isCentered>
          {totalCount === 1 ? 'share' : 'shares'}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Slices start at the top.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
