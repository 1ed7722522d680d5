import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import type { ColorName } from '@/constants/theme';

interface IconLineProps {
  icon: IconName;
  text: string;
  color?: ColorName;
  iconColor?: ColorName;
  /** Replaces `text` for screen readers when the icon carries meaning. */
  accessibilityLabel?: string;
}

/** One line of a checklist. */
export function IconLine({
  icon,
  text,
  color = 'text',
  iconColor = color,
  accessibilityLabel,
}: IconLineProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} size={18} color={iconColor} />
      </View>
      <AppText accessibilityLabel={accessibilityLabel} color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
