import { use, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RADII, SPACING } from '@/constants/theme';
import { ColorSchemeContext } from '@/context/color-scheme';
import { createThemedStyles } from '@/hooks/use-colors';
import { applyCodeEdit, CODE_LENGTH } from '@/lib/sign-in-code';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One box for each digit, under a single invisible input that takes typing, paste and autofill. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps): ReactElement {
  const styles = useStyles();
  const colorScheme = use(ColorSchemeContext);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === code.length && styles.nextBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <AppText variant="title" isTabular>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={`${CODE_LENGTH}-digit code`}
        value={code}
        onChangeText={(text) => onChange(applyCodeEdit(code, text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        inputMode="numeric"
        keyboardAppearance={colorScheme}
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  boxes: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
  box: {
    flex: 1,
    maxWidth: 64,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  nextBox: { borderWidth: 2, borderColor: colors.accent },
  invalidBox: { borderColor: colors.error },
  // iOS ignores touches below 1% opacity. The tiny text makes a tap put the caret at its end.
  input: { opacity: 0.02, color: 'transparent', fontSize: 1 },
}));
