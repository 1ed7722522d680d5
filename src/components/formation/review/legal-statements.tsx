import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useConfirmStatements } from '@/api/orders';
import { IconLine } from '@/components/formation/icon-line';
import { useWizard } from '@/components/formation/wizard/wizard-context';
import { ChoiceItem } from '@/components/ui/choice-item';
import { FieldError } from '@/components/ui/field-error';
import { GroupedList } from '@/components/ui/grouped-list';
import { Section } from '@/components/ui/section';
import { SPACING } from '@/constants/theme';

export function LegalStatements(): ReactElement {
  const { id, statements } = useWizard().order;
  const confirmation = useConfirmStatements(id);
  const isConfirmed = confirmation.isPending
    ? confirmation.variables.keys.length > 0
    : statements.every(({ confirmed_at }) => confirmed_at);

  return (
    <Section title="Legal statements">
      <GroupedList hasInsetDividers={false}>
        <View style={styles.statements}>
          {statements.map(({ key, text }) => (
            <IconLine key={key} icon="document-text-outline" color="textSecondary" text={text} />
          ))}
        </View>
        <ChoiceItem
          role="checkbox"
          title="I confirm these statements"
          detail="A false statement to the register is an offence."
          isChecked={isConfirmed}
          disabled={confirmation.isPending}
          onPress={() =>
            confirmation.mutate({ keys: isConfirmed ? [] : statements.map(({ key }) => key) })
          }
        />
      </GroupedList>
      <FieldError message={confirmation.error?.message} />
    </Section>
  );
}

const styles = StyleSheet.create({ statements: { gap: SPACING.md, padding: SPACING.lg } });
