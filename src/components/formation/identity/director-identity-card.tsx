import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OrderPerson } from '@/api/generated';
import { PersonalCodeSheet } from '@/components/formation/identity/personal-code-sheet';
import { PhotoSlot } from '@/components/formation/identity/photo-slot';
import { useWizard } from '@/components/formation/wizard/wizard-context';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { GroupedList } from '@/components/ui/grouped-list';
import { IconTile } from '@/components/ui/icon-tile';
import { ListItem } from '@/components/ui/list-item';
import { StatusBadge } from '@/components/ui/status-badge';
import { SPACING, type Tone } from '@/constants/theme';
import { useIsCompact } from '@/hooks/use-is-compact';
import { getPersonName } from '@/lib/formation/labels';

function getBadge(person: OrderPerson): { label: string; tone: Tone } {
  if (person.id_status === 'verified') return { label: 'Verified', tone: 'success' };
  if (person.id_status === 'failed') return { label: 'Not accepted', tone: 'error' };
  const photoCount = Number(person.has_id_document) + Number(person.has_selfie);
  if (photoCount === 2) return { label: 'Ready', tone: 'success' };
  return { label: `${photoCount} of 2`, tone: photoCount === 0 ? 'neutral' : 'warning' };
}

export function DirectorIdentityCard({ person }: { person: OrderPerson }): ReactElement {
  const { order } = useWizard();
  const isCompact = useIsCompact();
  const [isCodeSheetOpen, setIsCodeSheetOpen] = useState(false);
  return (
    <>
      <GroupedList hasInsetDividers={false}>
        <View style={styles.photos}>
          <View style={styles.titleRow}>
            <AppText role="heading" variant="heading" style={styles.name}>
              {getPersonName(person)}
            </AppText>
            <StatusBadge {...getBadge(person)} />
          </View>
          {person.id_status === 'failed' && (
            <Banner tone="error" message={person.id_failure_reason} />
          )}
          <View style={[styles.slots, !isCompact && styles.row]}>
            <PhotoSlot person={person} kind="id_document" style={!isCompact && styles.column} />
            <PhotoSlot person={person} kind="selfie" style={!isCompact && styles.column} />
          </View>
        </View>
        <ListItem
          title="Personal code"
          detail={
            person.has_personal_code
              ? 'Saved and encrypted'
              : 'Add it now, or any time before we file'
          }
          leading={
            person.has_personal_code ? (
              <IconTile icon="checkmark-circle" tone="success" />
            ) : (
              <IconTile icon="key" />
            )
          }
          onPress={() => setIsCodeSheetOpen(true)}
        />
      </GroupedList>
      <PersonalCodeSheet
        orderId={order.id}
        person={person}
        isVisible={isCodeSheetOpen}
        onClose={() => setIsCodeSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  photos: { gap: SPACING.md, padding: SPACING.lg },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  name: { flexShrink: 1 },
  slots: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
