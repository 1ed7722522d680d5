import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { OrderPerson } from '@/api/generated';
import { getSliceColor } from '@/components/formation/steps/ownership-chart';
import type { AnswerForm } from '@/components/formation/wizard/use-answer-form';
import { useWizard } from '@/components/formation/wizard/wizard-context';
import { AppText } from '@/components/ui/app-text';
import { FieldError } from '@/components/ui/field-error';
import { IconTile } from '@/components/ui/icon-tile';
import { InputBox } from '@/components/ui/input-box';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { PRESSED_SCALES } from '@/constants/motion';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useIsCompact } from '@/hooks/use-is-compact';
import { joinDetails } from '@/lib/format';
import { toggleValue } from '@/lib/formation/answers';
import { getPersonName } from '@/lib/formation/labels';

interface ShareholderRowProps {
  form: AnswerForm;
  /** The person's index in the form's `people`. */
  index: number;
  person: OrderPerson;
}

export function ShareholderRow({ form, index, person }: ShareholderRowProps): ReactElement {
  const { openPerson } = useWizard();
  const isCompact = useIsCompact();
  const { ref, value, onChange } = useController({
    control: form.control,
    name: `people.${index}.shares_held`,
  }).field;
  const name = getPersonName(person);
  const error = Object.entries(form.errors).find(([fieldName]) =>
    fieldName.startsWith(`people.${index}.`),
  )?.[1];

  function changeShares(text: string): void {
    // Someone with another role stops being a shareholder when their shares are cleared.
    const hasOtherRole = person.roles.includes('director') || person.declared_control.length > 0;
    form.setValue(
      `people.${index}.roles`,
      toggleValue(person.roles, 'shareholder', !hasOtherRole || /[1-9]/.test(text)),
    );
    onChange(text);
  }

  return (
    <View style={styles.container}>
      <View style={isCompact ? styles.stack : styles.row}>
        <SpringPressable
          pressedScale={PRESSED_SCALES.row}
          onPress={() => openPerson(person.id)}
          style={[styles.row, !isCompact && styles.fill]}
        >
          <IconTile name={name} isRound />
          <View style={styles.fill}>
            <AppText variant="bodyStrong">{name}</AppText>
            <View style={styles.legend}>
              {person.shares_held > 0 && (
                <View style={[styles.swatch, { backgroundColor: getSliceColor(index) }]} />
              )}
              <AppText variant="detail" color="textSecondary" isTabular style={styles.fill}>
                {person.shares_held > 0
                  ? joinDetails([
                      `${person.share_percent}%`,
                      person.roles.includes('psc') && 'Significant control',
                    ])
                  : 'No shares'}
              </AppText>
            </View>
          </View>
        </SpringPressable>
        <InputBox
          ref={ref}
          aria-label={`Shares held by ${name}`}
          value={value}
          onChangeText={changeShares}
          placeholder="0"
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          isInvalid={`people.${index}.shares_held` in form.errors}
          boxStyle={!isCompact && { width: (value?.length ?? 0) > 5 ? 132 : 84 }}
          style={styles.input}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TOUCH_SIZE },
  stack: { gap: SPACING.sm },
  fill: { flex: 1 },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 8, height: 8, borderRadius: RADII.pill },
  input: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
