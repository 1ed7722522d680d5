import { useState, type ReactElement } from 'react';

import { useSicSearch } from '@/api/formation-lookups';
import type { SicCode } from '@/api/generated';
import { StepScreen } from '@/components/formation/wizard/step-screen';
import { useAnswerForm } from '@/components/formation/wizard/use-answer-form';
import { useWizard } from '@/components/formation/wizard/wizard-context';
import { Banner } from '@/components/ui/banner';
import { ChoiceItem } from '@/components/ui/choice-item';
import { EmptyView } from '@/components/ui/empty-view';
import { ErrorView } from '@/components/ui/error-view';
import { FieldError } from '@/components/ui/field-error';
import { GroupedList } from '@/components/ui/grouped-list';
import { LoadingPlaceholder } from '@/components/ui/loading-placeholder';
import { SearchField } from '@/components/ui/search-field';
import { Section } from '@/components/ui/section';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { toggleValue } from '@/lib/formation/answers';

const SEARCH_DELAY_MS = 250;
const MAX_CODE_COUNT = 4;

export function SicStep(): ReactElement {
  const { order } = useWizard();
  const form = useAnswerForm({
    savedAnswers: { sic_codes: order.sic_codes.map(({ code }) => code) },
    steps: ['sic'],
  });
  const [text, setText] = useState('');
  const [toggledItems, setToggledItems] = useState<SicCode[]>([]);
  const query = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  const search = useSicSearch(query);

  const codes = form.values.sic_codes ?? [];
  const knownItems = [...order.sic_codes, ...toggledItems];
  const chosenItems = codes.map(
    (code) => knownItems.find((item) => item.code === code) ?? { code, title: `SIC code ${code}` },
  );
  const results = search.data?.filter(({ code }) => !codes.includes(code)) ?? [];
  const isFull = codes.length >= MAX_CODE_COUNT;

  function renderItem(item: SicCode): ReactElement {
    const isChecked = codes.includes(item.code);
    function toggleItem(): void {
      setToggledItems([...toggledItems, item]);
      form.setValue('sic_codes', toggleValue(codes, item.code, !isChecked));
    }
    return (
      <ChoiceItem
        key={item.code}
        role="checkbox"
        title={item.title}
        detail={item.code}
        isChecked={isChecked}
        onPress={toggleItem}
      />
    );
  }

  function renderResults(): ReactElement | false {
    if (isFull)
      return <Banner message="That’s the most the register takes. Untick one to choose another." />;
    if (search.isPending) return <LoadingPlaceholder />;
    if (search.isLoadingError)
      return (
        <ErrorView title="Couldn’t load activities" error={search.error} onRetry={search.refetch} />
      );
    if (search.data.length === 0)
      return (
        <EmptyView
          icon="search"
          title="No activities match"
          message="Try a broader word, such as “retail”, “design” or “repair”."
        />
      );
    return (
      results.length > 0 && (
        <Section title={query ? 'Matches' : 'Common choices'}>
          <GroupedList hasInsetDividers={false}>{results.map(renderItem)}</GroupedList>
        </Section>
      )
    );
  }

  return (
    <StepScreen
      mainAction={{
        disabled: codes.length === 0,
        isLoading: form.isSubmitting,
        onPress: form.submit,
      }}
    >
      <SearchField
        aria-label="Search activities"
        placeholder="Plumber, app, café or a code"
        value={text}
        onChangeText={setText}
      />
      <FieldError message={form.errors.sic_codes} />
      {codes.length > 0 && (
        <Section title={`Chosen: ${codes.length} of ${MAX_CODE_COUNT}`}>
          <GroupedList hasInsetDividers={false}>{chosenItems.map(renderItem)}</GroupedList>
        </Section>
      )}
      {renderResults()}
    </StepScreen>
  );
}
