import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DocumentFailure } from '@/components/documents/document-failure';
import { AppText } from '@/components/ui/app-text';
import { EmptyView } from '@/components/ui/empty-view';
import { RADII, SPACING } from '@/constants/theme';
import { useDeviceServices } from '@/context/device-services';
import { createThemedStyles, useColors } from '@/hooks/use-colors';

interface PdfPagesProps {
  uri: string;
  onRetry: () => void;
}

export function PdfPages({ uri, onRetry }: PdfPagesProps): ReactElement {
  const { PdfViewer } = useDeviceServices().documents;
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [pageLabel, setPageLabel] = useState<string | null>(null);
  const [isUnreadable, setIsUnreadable] = useState(false);
  const handlePageChange = useCallback(
    (pageNumber: number, pageCount: number) => setPageLabel(`Page ${pageNumber} of ${pageCount}`),
    [],
  );
  const handleError = useCallback(() => setIsUnreadable(true), []);

  if (isUnreadable) {
    return (
      <DocumentFailure>
        <EmptyView
          icon="alert-circle"
          tone="error"
          title="Couldn't open this document"
          message="The file didn't arrive in a form that can be read."
          action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
        />
      </DocumentFailure>
    );
  }
  return (
    <View style={styles.container}>
      <PdfViewer
        uri={uri}
        backgroundColor={colors.inset}
        onPageChange={handlePageChange}
        onError={handleError}
      />
      {pageLabel !== null && (
        <View style={[styles.pageLabel, { bottom: insets.bottom + SPACING.lg }]}>
          <AppText variant="label" color="onFill" isTabular>
            {pageLabel}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, borderTopWidth: 1, borderColor: colors.divider },
  pageLabel: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.inverseSurface,
    pointerEvents: 'none',
  },
}));
