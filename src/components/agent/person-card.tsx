import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Person } from '@/api/generated';
import { IdentityPhotos, REQUIRED_PHOTO_KINDS } from '@/components/agent/identity-photos';
import type { PhotoKind } from '@/components/formation/identity/photo-kinds';
import { PersonItem } from '@/components/order/person-item';
import { ActionButton } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import { ButtonRow } from '@/components/ui/button-row';
import { Icon } from '@/components/ui/icon';
import { SurfaceCard } from '@/components/ui/surface-card';
import { SPACING } from '@/constants/theme';
import { listPersonEntries } from '@/lib/orders/summary';

interface PersonCardProps {
  orderId: string;
  person: Person;
  canDecide: boolean;
  isApproving: boolean;
  onApprove: () => void;
  onReject: () => void;
}

function PersonFacts({ person }: { person: Person }): ReactElement {
  // The card's first row names the roles.
  const entries = listPersonEntries(person).filter(({ label }) => label !== 'Roles');
  return (
    <View style={styles.facts}>
      {entries.map(({ label, value }) => (
        <View key={label} accessible style={styles.fact}>
          <AppText variant="caption" color="textTertiary">
            {label}
          </AppText>
          <AppText variant="detailStrong">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

/** One version of a person. Photos are requested only while the card is expanded. */
export function PersonCard({
  orderId,
  person,
  canDecide,
  isApproving,
  onApprove,
  onReject,
}: PersonCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(canDecide && person.id_status === 'pending');
  const [loadedKinds, setLoadedKinds] = useState<Partial<Record<PhotoKind, true>>>({});
  const isDirector = person.roles.includes('director');
  const canApprove = !isDirector || REQUIRED_PHOTO_KINDS.every((kind) => loadedKinds[kind]);

  return (
    <SurfaceCard style={styles.card}>
      <PersonItem
        person={person}
        aria-expanded={isExpanded}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textTertiary" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      >
        {person.id_status === 'failed' && (
          <AppText variant="detail" color="error">
            {person.id_failure_reason}
          </AppText>
        )}
      </PersonItem>
      {isExpanded && (
        <View style={styles.body}>
          {isDirector && (
            <IdentityPhotos
              orderId={orderId}
              person={person}
              onPhotoLoad={(kind) => setLoadedKinds((kinds) => ({ ...kinds, [kind]: true }))}
            />
          )}
          <PersonFacts person={person} />
          {canDecide && (
            <ButtonRow>
              {person.id_status !== 'failed' && (
                <ActionButton
                  label="Reject"
                  aria-label={`Reject ${person.full_name}`}
                  variant="destructive"
                  onPress={onReject}
                />
              )}
              {person.id_status !== 'verified' && (
                <ActionButton
                  label="Approve"
                  aria-label={`Approve ${person.full_name}`}
                  disabled={!canApprove}
                  isLoading={isApproving}
                  onPress={onApprove}
                />
              )}
            </ButtonRow>
          )}
        </View>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  body: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.md },
  fact: { flexGrow: 1, minWidth: '45%', maxWidth: '100%', gap: 2 },
});
