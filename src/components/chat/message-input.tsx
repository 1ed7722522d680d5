import { use, type ReactElement } from 'react';
import { StyleSheet, Text, TextInput, View } from 'react-native';

import { FONTS, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { ColorSchemeContext } from '@/context/color-scheme';
import { createThemedStyles, useColors } from '@/hooks/use-colors';

const MAX_HEIGHT = 132;

interface MessageInputProps {
  value: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

/** A text field that grows with its content up to `MAX_HEIGHT`, and then scrolls. */
export function MessageInput({ value, isInvalid, onChangeText }: MessageInputProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = use(ColorSchemeContext);
  return (
    <View style={[styles.box, isInvalid && styles.invalid]}>
      {/* An invisible copy sets the height. Its last space gives a trailing line break a line. */}
      <Text
        accessibilityElementsHidden
        importantForAccessibility="no"
        style={[styles.text, styles.copy]}
      >{`${value} `}</Text>
      <TextInput
        aria-label="Message"
        multiline
        autoCapitalize="sentences"
        autoComplete="off"
        keyboardAppearance={colorScheme}
        placeholder="Message"
        placeholderTextColor={colors.textTertiary}
        value={value}
        onChangeText={onChangeText}
        style={[StyleSheet.absoluteFill, styles.text, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: MAX_HEIGHT,
    overflow: 'hidden',
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  invalid: { borderColor: colors.error },
  text: {
    paddingHorizontal: SPACING.lg,
    paddingTop: 10,
    paddingBottom: 10,
    fontFamily: FONTS.regular,
    fontSize: 16,
    lineHeight: 22,
  },
  copy: { opacity: 0 },
  input: { color: colors.text, textAlignVertical: 'top', outlineStyle: 'solid', outlineWidth: 0 },
}));
