import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ApiError } from '@/api/errors';
import type { CompanyProfile } from '@/api/generated';
import { PagedListFooter } from '@/components/company/paged-list-footer';
import { ProfileHeader } from '@/components/company/profile-header';
import { RegisterDataBanner } from '@/components/company/register-data-banner';
import { SectionRowView } from '@/components/company/section-row-view';
import type { SectionRow } from '@/components/company/section-rows';
import { SectionTabs, type SectionSelection } from '@/components/company/section-tabs';
import { usePinnedTabs } from '@/components/company/use-pinned-tabs';
import { useSectionContent } from '@/components/company/use-section-content';
import { TopBar } from '@/components/navigation/top-bar';
import { ReportSheet } from '@/components/report/report-sheet';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { FollowButton } from '@/components/watchlist/follow-button';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-colors';
import { useContentPadding } from '@/hooks/use-content-padding';

interface ProfileViewProps {
  profile: CompanyProfile;
  /** The failure to update `profile`. */
  error: ApiError | null;
  selection: SectionSelection;
  onSelect: (selection: SectionSelection) => void;
  onRefresh: () => Promise<unknown>;
}

/** The header and the selected section in one list. The tabs stay in view once scrolled past. */
export function ProfileView({
  profile,
  error,
  selection,
  onSelect,
  onRefresh,
}: ProfileViewProps): ReactElement {
  const styles = useStyles();
  const contentPadding = useContentPadding();
  const listRef = useRef<FlashListRef<SectionRow>>(null);
  const { isPinned, minContentHeight, ...pinning } = usePinnedTabs(
    listRef,
    contentPadding.paddingTop,
  );
  const [isExporting, setIsExporting] = useState(false);

  function selectSection(nextSelection: SectionSelection): void {
    pinning.scrollToSectionStart();
    onSelect(nextSelection);
  }

  const content = useSectionContent(profile, selection, selectSection, pinning.scrollWithinSection);
  const tabs = <SectionTabs selection={selection} onSelect={selectSection} />;

  async function refresh(): Promise<void> {
    await onRefresh();
    await content.refresh();
  }

  return (
    <ScreenLayout
      header={
        <TopBar
          title={isPinned ? profile.name : undefined}
          trailing={
            isPinned && (
              <FollowButton
                companyNumber={profile.number}
                companyName={profile.name}
                variant="icon"
              />
            )
          }
        />
      }
    >
      <View onLayout={pinning.handleViewportLayout} style={styles.container}>
        <FlashList
          ref={listRef}
          testID="profile-list"
          data={content.rows}
          keyExtractor={(row) => `${row.type}:${row.key}`}
          getItemType={(row) => row.type}
          renderItem={({ item }) => <SectionRowView companyNumber={profile.number} row={item} />}
          ListHeaderComponent={
            <>
              <View onLayout={pinning.handleHeaderLayout} style={styles.header}>
                <RegisterDataBanner
                  subject="details"
                  responses={[profile, ...content.responses]}
                  error={error ?? content.updateError}
                  onRetry={refresh}
                />
                <ProfileHeader profile={profile} onExport={() => setIsExporting(true)} />
              </View>
              <View aria-hidden={isPinned}>{tabs}</View>
            </>
          }
          ListEmptyComponent={content.body}
          ListFooterComponent={content.list && <PagedListFooter list={content.list} />}
          onEndReached={content.list?.loadNextPage}
          onEndReachedThreshold={2}
          onScroll={pinning.handleScroll}
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={<PullToRefresh onRefresh={refresh} />}
          contentContainerStyle={{ ...contentPadding, minHeight: minContentHeight }}
        />
        {isPinned && <View style={styles.pinnedTabs}>{tabs}</View>}
      </View>
      <ReportSheet
        profile={profile}
        isVisible={isExporting}
        onClose={() => setIsExporting(false)}
      />
    </ScreenLayout>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1 },
  header: { gap: SPACING.md, paddingBottom: SPACING.lg },
  pinnedTabs: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    backgroundColor: colors.page,
  },
}));
