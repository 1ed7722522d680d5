import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FilterChip } from '@/components/ui/filter-chip';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SPACING } from '@/constants/theme';
import {
  COMPANY_SECTIONS,
  FILING_CATEGORIES,
  type CompanySection,
  type FilingCategory,
} from '@/lib/company-sections';

export interface SectionSelection {
  section: CompanySection;
  /** The filter of the Filings section. Undefined shows every filing. */
  category?: FilingCategory;
}

interface SectionTabsProps {
  selection: SectionSelection;
  onSelect: (selection: SectionSelection) => void;
}

function CategoryFilter({ selection, onSelect }: SectionTabsProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Record<string, number>>({});
  const selectedOffset = chipOffsets[selection.category ?? 'all'] ?? 0;
  useEffect(() => {
    scrollView.current?.scrollTo({ x: Math.max(selectedOffset - 3 * SPACING.xxl, 0) });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.filter}
    >
      <View role="radiogroup" aria-label="Filing category" style={styles.chips}>
        {[{ value: undefined, label: 'All' }, ...FILING_CATEGORIES].map(({ value, label }) => (
          <View
            key={label}
            onLayout={({ nativeEvent: { layout } }) =>
              setChipOffsets((offsets) => ({ ...offsets, [value ?? 'all']: layout.x }))
            }
          >
            <FilterChip
              label={label}
              isSelected={value === selection.category}
              onPress={() => onSelect({ section: 'filings', category: value })}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

export function SectionTabs({ selection, onSelect }: SectionTabsProps): ReactElement {
  return (
    <>
      <SegmentedControl
        label="Sections"
        options={COMPANY_SECTIONS}
        value={selection.section}
        onChange={(section) => onSelect({ section })}
      />
      {selection.section === 'filings' && (
        <CategoryFilter selection={selection} onSelect={onSelect} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filter: { flexGrow: 0, marginTop: SPACING.xs, marginHorizontal: -SPACING.lg },
  chips: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
