import { useState, type ReactElement } from 'react';

import type { CompanyProfile } from '@/api/generated';
import { SourceNote } from '@/components/company/source-note';
import { useExportReport } from '@/components/report/use-export-report';
import { useSectionPreviews } from '@/components/report/use-section-previews';
import { ActionButton } from '@/components/ui/action-button';
import { Banner } from '@/components/ui/banner';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { GroupedList } from '@/components/ui/grouped-list';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ToggleItem } from '@/components/ui/toggle-item';
import { findOldestTimestamp } from '@/lib/company-text';
import { ReportBlockedError } from '@/lib/report/load-report';
import { REPORT_SECTION_TITLES, type ReportSection } from '@/lib/report/report-data';

const SECTION_OPTIONS: { section: ReportSection; icon: IconName }[] = [
  { section: 'checks', icon: 'shield-checkmark' },
  { section: 'control', icon: 'key' },
  { section: 'officers', icon: 'people' },
  { section: 'charges', icon: 'lock-closed' },
  { section: 'insolvency', icon: 'warning' },
  { section: 'filings', icon: 'document-text' },
];

interface ReportSheetProps {
  profile: CompanyProfile;
  isVisible: boolean;
  onClose: () => void;
}

export function ReportSheet({ profile, isVisible, onClose }: ReportSheetProps): ReactElement {
  const previews = useSectionPreviews(profile, isVisible);
  const { isPending, error, startExport, resetExport } = useExportReport(profile.number);
  const [excluded, setExcluded] = useState<Partial<Record<ReportSection, boolean>>>({});
  const chosenSections = SECTION_OPTIONS.map(({ section }) => section).filter(
    (section) => !excluded[section],
  );
  const retrievedAt = findOldestTimestamp([
    profile.retrieved_at,
    ...chosenSections.flatMap((section) => previews[section].retrievedAt ?? []),
  ]);

  function toggleSection(section: ReportSection, isIncluded: boolean): void {
    setExcluded({ ...excluded, [section]: !isIncluded });
    resetExport();
  }

  function closeSheet(): void {
    // iOS cannot present the share sheet from a modal that is closing.
    resetExport();
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Export a report"
      description="The company profile is always included."
      onClose={closeSheet}
      footer={
        <>
          {error && (
            <Banner
              tone="error"
              message={
                error instanceof ReportBlockedError
                  ? error.message
                  : "Couldn't create the PDF. Try again."
              }
            />
          )}
          <ActionButton
            label="Create PDF"
            icon="share-outline"
            isLoading={isPending}
            onPress={() => startExport(chosenSections, onClose)}
          />
        </>
      }
    >
      <GroupedList>
        {SECTION_OPTIONS.map(({ section, icon }) => (
          <ToggleItem
            key={section}
            title={REPORT_SECTION_TITLES[section]}
            detail={previews[section].summary}
            leading={<IconTile icon={icon} />}
            value={!excluded[section]}
            disabled={isPending}
            onValueChange={(isIncluded) => toggleSection(section, isIncluded)}
          />
        ))}
      </GroupedList>
      <SourceNote retrievedAt={retrievedAt} />
    </BottomSheet>
  );
}
