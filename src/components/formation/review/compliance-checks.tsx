import type { ReactElement } from 'react';

import type { ComplianceCheck } from '@/api/generated';
import { useWizard } from '@/components/formation/wizard/wizard-context';
import { IconLine } from '@/components/formation/icon-line';
import { AppText } from '@/components/ui/app-text';
import { GroupedList } from '@/components/ui/grouped-list';
import { IconTile } from '@/components/ui/icon-tile';
import { ListItem } from '@/components/ui/list-item';
import { Section } from '@/components/ui/section';
import { SurfaceCard } from '@/components/ui/surface-card';
import { getPersonName } from '@/lib/formation/labels';
import { STEP_TEXTS } from '@/lib/formation/step-texts';

const APPEARANCES = {
  failed: { icon: 'alert-circle', tone: 'error', actionLabel: 'Fix' },
  warning: { icon: 'warning', tone: 'warning', actionLabel: 'View' },
} as const;

interface FindingRowProps {
  status: keyof typeof APPEARANCES;
  title: string;
  detail?: string;
  onPress: () => void;
}

function FindingRow({ status, ...itemProps }: FindingRowProps): ReactElement {
  const { icon, tone, actionLabel } = APPEARANCES[status];
  const action = (
    <AppText variant="detailStrong" color="accent">
      {actionLabel}
    </AppText>
  );
  return <ListItem {...itemProps} leading={<IconTile icon={icon} tone={tone} />} badge={action} />;
}

/** What blocks the application first, then what can wait, then what has passed. */
export function ComplianceChecks(): ReactElement {
  const { order, pendingAnswers, openFromReview } = useWizard();
  const selectChecks = (status: ComplianceCheck['status']): ComplianceCheck[] =>
    order.compliance_checks.filter((check) => check.status === status);
  const passedChecks = selectChecks('passed');

  const unsavedRows = pendingAnswers
    .filter(({ error }) => error)
    .map(({ step, personId, error }) => (
      <FindingRow
        key={personId ?? step}
        status="failed"
        title={`Changes to ${STEP_TEXTS[step].subject} aren’t saved`}
        detail={error?.message}
        onPress={() => openFromReview({ step, personId })}
      />
    ));
  const findingRows = (['failed', 'warning'] as const).flatMap((status) =>
    selectChecks(status).map(({ step, person_id, title, detail }, index) => {
      const personId = step === 'identity' ? undefined : (person_id ?? undefined);
      return (
        <FindingRow
          key={`${status}-${index}`}
          status={status}
          title={title}
          detail={detail}
          onPress={() => openFromReview({ step, personId })}
        />
      );
    }),
  );
  const rejectedIdentityRows = order.people
    .filter(({ id_status }) => id_status === 'failed')
    .map((person) => (
      <FindingRow
        key={`identity-${person.id}`}
        status="warning"
        title={`${getPersonName(person)} wasn’t verified`}
        detail={person.id_failure_reason}
        onPress={() =>
          openFromReview(
            person.roles.includes('director')
              ? { step: 'identity' }
              : { step: 'shareholders', personId: person.id },
          )
        }
      />
    ));
  const rows = [...unsavedRows, ...rejectedIdentityRows, ...findingRows];

  return (
    <Section title="Compliance checks">
      {rows.length > 0 && <GroupedList>{rows}</GroupedList>}
      {passedChecks.length > 0 && (
        <SurfaceCard>
          {passedChecks.map(({ title }) => (
            <IconLine
              key={title}
              icon="checkmark-circle"
              iconColor="success"
              text={title}
              accessibilityLabel={`Passed: ${title}`}
            />
          ))}
        </SurfaceCard>
      )}
    </Section>
  );
}
