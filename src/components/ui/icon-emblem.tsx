import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { RADII, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

/** A large icon in two discs. */
export function IconEmblem({
  icon,
  tone = 'accent',
}: {
  icon: IconName;
  tone?: Tone;
}): ReactElement {
  const colors = useColors();
  const tint = { backgroundColor: colors[`${tone}Tint`] };
  return (
    <View style={styles.emblem}>
      <View style={[StyleSheet.absoluteFill, styles.outerDisc, tint]} />
      <View style={[styles.innerDisc, tint]}>
        <Icon name={icon} size={34} color={tone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { alignSelf: 'center', padding: 16 },
  outerDisc: { borderRadius: RADII.pill, opacity: 0.5 },
  innerDisc: {
    width: 72,
    height: 72,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
