import { use, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { GradientHeader } from '@/components/ui/gradient-header';
import { IconButton } from '@/components/ui/icon-button';
import { Logo } from '@/components/ui/logo';
import { SearchField } from '@/components/ui/search-field';
import { TextButton } from '@/components/ui/text-button';
import { BAR_MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { FontScaleContext } from '@/context/font-scale';
import { useIsSingleColumn } from '@/hooks/use-is-compact';

export const SEARCH_PROMPT = 'Search by name or company number';
const SEARCH_MAX_LENGTH = 160;
/** On a narrower screen, the field would clip the prompt. */
const FULL_PROMPT_MIN_WIDTH = 384;

interface SearchHeaderProps {
  text: string;
  onChangeText: (text: string) => void;
}

/** A title card that shrinks to a bar during a search. The field stays mounted, so it keeps focus. */
export function SearchHeader({ text, onChangeText }: SearchHeaderProps): ReactElement {
  const scaledWidth = useWindowDimensions().width / use(FontScaleContext);
  const isSingleColumn = useIsSingleColumn();
  const input = useRef<TextInput>(null);
  const [hasStarted, setHasStarted] = useState(false);

  function getPlaceholder(): string {
    if (isSingleColumn) return 'Search';
    return hasStarted || scaledWidth < FULL_PROMPT_MIN_WIDTH ? 'Name or number' : SEARCH_PROMPT;
  }

  function cancelSearch(): void {
    input.current?.blur();
    onChangeText('');
    setHasStarted(false);
  }

  return (
    <View style={styles.container}>
      {!hasStarted && (
        <View style={styles.brand}>
          <Logo size={32} />
          <AppText role="heading" variant="display">
            Duly
          </AppText>
        </View>
      )}
      <View style={hasStarted ? styles.bar : styles.card}>
        {!hasStarted && <GradientHeader style={StyleSheet.absoluteFill} />}
        {/* The header does not scroll, so at a very large text size it would fill the screen. */}
        {!hasStarted && !isSingleColumn && (
          <View style={styles.titles}>
            <AppText variant="title" color="onFill">
              Check any UK company
            </AppText>
            <AppText variant="detail" color="onGradientSecondary">
              Over 5 million, from the official register
            </AppText>
          </View>
        )}
        <SearchField
          ref={input}
          value={text}
          onChangeText={onChangeText}
          onFocus={() => setHasStarted(true)}
          aria-label={SEARCH_PROMPT}
          placeholder={getPlaceholder()}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          maxLength={SEARCH_MAX_LENGTH}
          boxStyle={hasStarted && styles.barField}
          style={styles.input}
        />
        {hasStarted &&
          (isSingleColumn ? (
            <IconButton icon="close" label="Cancel" color="accent" onPress={cancelSearch} />
          ) : (
            <TextButton label="Cancel" variant="bodyStrong" onPress={cancelSearch} />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 60 },
  card: { gap: 14, padding: SPACING.lg },
  titles: { gap: 2, paddingTop: SPACING.xs, paddingHorizontal: SPACING.xs },
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.sm },
  barField: { flex: 1 },
  input: { fontSize: 15 },
});
