import type { ReactElement } from 'react';

import type { NameCheck } from '@/api/generated';
import { IconLine } from '@/components/formation/icon-line';
import { Section } from '@/components/ui/section';
import { SurfaceCard } from '@/components/ui/surface-card';

const RESULTS = {
  met: { icon: 'checkmark-circle', color: 'success', label: 'met' },
  failed: { icon: 'close-circle', color: 'error', label: 'not met' },
  unknown: { icon: 'ellipse-outline', color: 'textSecondary', label: 'not checked' },
} as const;
const AVAILABILITY_RESULTS = { available: 'met', taken: 'failed', not_checked: 'unknown' } as const;

function RequirementLine({
  text,
  result,
}: {
  text: string;
  result: keyof typeof RESULTS;
}): ReactElement {
  const { icon, color, label } = RESULTS[result];
  return (
    <IconLine icon={icon} color={color} text={text} accessibilityLabel={`${text}: ${label}`} />
  );
}

export function NameRequirements({ check }: { check: NameCheck }): ReactElement {
  function getResult(error: string | null): keyof typeof RESULTS {
    if (check.name === '') return 'unknown';
    return error ? 'failed' : 'met';
  }

  return (
    <Section title="A name must">
      <SurfaceCard>
        {check.requirements.map(({ code, description, error }) => (
          <RequirementLine key={code} text={description} result={getResult(error)} />
        ))}
        <RequirementLine
          text="Differ from every registered name"
          result={AVAILABILITY_RESULTS[check.status]}
        />
      </SurfaceCard>
    </Section>
  );
}
