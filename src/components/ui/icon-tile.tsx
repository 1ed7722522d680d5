import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { RADII, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { getInitials } from '@/lib/format';

export const TILE_SIZE = 40;

type IconTileProps = { tone?: Tone; isRound?: boolean } & ({ icon: IconName } | { name: string });

/** A tinted tile with an icon, or the initials of `name`. People are round, companies square. */
export function IconTile({ tone = 'accent', isRound, ...content }: IconTileProps): ReactElement {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[styles.tile, isRound && styles.round, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      {'icon' in content ? (
        <Icon name={content.icon} color={tone} />
      ) : (
        <AppText variant="detailStrong" color={tone} allowFontScaling={false}>
          {getInitials(content.name)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: RADII.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: RADII.pill },
});
