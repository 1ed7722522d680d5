import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useNameCheck } from '@/api/formation-lookups';
import type { NameCheck } from '@/api/generated';
import { CompanyItem } from '@/components/company/company-item';
import { AnswerField } from '@/components/formation/fields/answer-field';
import { NameRequirements } from '@/components/formation/steps/name-requirements';
import { StepScreen } from '@/components/formation/wizard/step-screen';
import { useAnswerForm } from '@/components/formation/wizard/use-answer-form';
import { useWizard } from '@/components/formation/wizard/wizard-context';
import { Banner } from '@/components/ui/banner';
import { GroupedList } from '@/components/ui/grouped-list';
import { Icon } from '@/components/ui/icon';
import { TextButton } from '@/components/ui/text-button';
import { useColors } from '@/hooks/use-colors';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { joinDetails } from '@/lib/format';

const CHECK_DELAY_MS = 500;

function NameFindings({
  check,
  onRetry,
}: {
  check: NameCheck;
  onRetry: () => unknown;
}): ReactElement {
  return (
    <>
      {check.status === 'available' && <Banner tone="success" message="This name is available." />}
      {check.status === 'not_checked' && !check.error && (
        <Banner
          tone="warning"
          message="We can’t reach the register to check this name. You can carry on, and we’ll check it before you pay."
          action={{ label: 'Retry', onPress: onRetry }}
        />
      )}
      {check.conflict && (
        <GroupedList>
          <CompanyItem
            {...check.conflict}
            details={[joinDetails([check.conflict.number, check.conflict.town])]}
          />
        </GroupedList>
      )}
      {check.sensitive_words.map((word) => (
        <Banner
          key={word}
          tone="warning"
          message={`“${word}” is a sensitive word. The register may want proof that you can use it, and your agent will tell you what to send.`}
        />
      ))}
    </>
  );
}

export function NameStep(): ReactElement {
  const colors = useColors();
  const { order } = useWizard();
  // The live check reports this step's problems, and is newer than the order's stored result.
  const form = useAnswerForm({ savedAnswers: { proposed_name: order.proposed_name }, steps: [] });
  const name = (form.values.proposed_name ?? '').trim();
  const checkedName = useDebouncedValue(name, CHECK_DELAY_MS);
  const query = useNameCheck(checkedName);
  const isChecking = name !== checkedName || query.isPlaceholderData || query.isPending;
  const check = isChecking || name === '' ? undefined : query.data;

  function renderAccessory(): ReactNode {
    if (name !== '' && isChecking)
      return <ActivityIndicator aria-label="Checking" color={colors.accent} />;
    const lacksEnding = check?.requirements.some(({ code, error }) => code === 'ending' && error);
    if (lacksEnding)
      return (
        <TextButton label="Add Ltd" onPress={() => form.setValue('proposed_name', `${name} Ltd`)} />
      );
    if (check?.error) return <Icon name="close-circle" color="error" />;
    return check?.status === 'available' && <Icon name="checkmark-circle" color="success" />;
  }

  return (
    <StepScreen
      mainAction={{
        disabled: !check || check.error !== null,
        isLoading: form.isSubmitting,
        onPress: form.submit,
      }}
    >
      <AnswerField
        form={form}
        name="proposed_name"
        label="Company name"
        autoComplete="off"
        autoFocus={name === ''}
        returnKeyType="done"
        error={check?.error ?? form.errors.proposed_name}
        trailing={renderAccessory()}
      />
      {query.isLoadingError && (
        <Banner
          tone="error"
          message={query.error.message}
          action={{ label: 'Retry', onPress: query.refetch }}
        />
      )}
      {check && <NameFindings check={check} onRetry={query.refetch} />}
      {query.data && <NameRequirements check={query.data} />}
    </StepScreen>
  );
}
