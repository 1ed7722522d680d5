import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { toApiError, type ApiError } from '@/api/errors';
import { ActionButton } from '@/components/ui/action-button';
import { Banner } from '@/components/ui/banner';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { FilterChip } from '@/components/ui/filter-chip';
import { FormField } from '@/components/ui/form-field';
import { SPACING } from '@/constants/theme';

export interface ReasonSuggestion {
  label: string;
  text: string;
}

interface ReasonSheetProps {
  isVisible: boolean;
  title: string;
  description: string;
  submitLabel: string;
  isDestructive?: boolean;
  suggestions?: ReasonSuggestion[];
  onSubmit: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for a reason that the founder will read. The text is kept until it has been sent. */
export function ReasonSheet({
  submitLabel,
  isDestructive,
  suggestions = [],
  onSubmit,
  onClose,
  ...sheetProps
}: ReasonSheetProps): ReactElement {
  const [reason, setReason] = useState('');
  const [isSending, setIsSending] = useState(false);
  const [error, setError] = useState<ApiError | null>(null);
  const fieldError = error?.fieldErrors.reason;
  const hasConflict = error?.status === 409;
  // Choosing a suggestion replaces the text, so none is offered once the agent has typed.
  const hasTypedText = reason !== '' && !suggestions.some(({ text }) => text === reason);

  function closeSheet(): void {
    setError(null);
    onClose();
  }

  async function submitReason(): Promise<void> {
    setError(null);
    setIsSending(true);
    try {
      await onSubmit(reason);
      setReason('');
      closeSheet();
    } catch (failure) {
      setError(toApiError(failure));
    }
    setIsSending(false);
  }

  const footer = (
    <>
      {error && !fieldError && <Banner tone="error" message={error.message} />}
      {hasConflict ? (
        <ActionButton label="Back to the application" variant="secondary" onPress={closeSheet} />
      ) : (
        <ActionButton
          label={submitLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          disabled={reason.trim() === ''}
          isLoading={isSending}
          onPress={submitReason}
        />
      )}
    </>
  );
  return (
    <BottomSheet {...sheetProps} footer={footer} onClose={closeSheet}>
      <FormField
        label="Reason"
        multiline
        value={reason}
        onChangeText={setReason}
        error={fieldError}
      />
      {suggestions.length > 0 && !hasTypedText && (
        <View role="radiogroup" aria-label="Common reasons" style={styles.suggestions}>
          {suggestions.map(({ label, text }) => (
            <FilterChip
              key={label}
              label={label}
              isSelected={text === reason}
              onPress={() => setReason(text)}
            />
          ))}
        </View>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
