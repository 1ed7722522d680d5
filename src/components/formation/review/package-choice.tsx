import type { ReactElement } from 'react';

import { useUpdateOrder } from '@/api/orders';
import { usePackages } from '@/api/packages';
import { useWizard } from '@/components/formation/wizard/wizard-context';
import { ChoiceItem } from '@/components/ui/choice-item';
import { FieldError } from '@/components/ui/field-error';
import { GroupedList } from '@/components/ui/grouped-list';
import { Section } from '@/components/ui/section';
import { formatPence } from '@/lib/format';

export function PackageChoice(): ReactElement | null {
  const { order } = useWizard();
  const offers = usePackages().data?.items.filter((offer) => offer.is_available) ?? [];
  const update = useUpdateOrder(order.id);
  if (offers.length === 0) return null;
  return (
    <Section title="Package">
      <GroupedList hasInsetDividers={false}>
        {offers.map((offer) => (
          <ChoiceItem
            key={offer.package}
            role="radio"
            title={`${offer.name}, ${formatPence(offer.price.amount_pence)}`}
            detail={offer.features.join(' · ')}
            isChecked={offer.package === order.package}
            disabled={update.isPending}
            onPress={() => update.mutate({ package: offer.package })}
          />
        ))}
      </GroupedList>
      <FieldError message={update.error?.message} />
    </Section>
  );
}
