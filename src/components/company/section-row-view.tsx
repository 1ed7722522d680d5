import type { ReactElement } from 'react';

import { ChargeItem } from '@/components/company/charge-item';
import { FilingItem } from '@/components/company/filing-item';
import { InsolvencyCaseItem } from '@/components/company/insolvency-case-item';
import { OfficerItem } from '@/components/company/officer-item';
import type { SectionRow } from '@/components/company/section-rows';
import { TitledRow } from '@/components/company/titled-row';

export function SectionRowView({
  companyNumber,
  row,
}: {
  companyNumber: string;
  row: SectionRow;
}): ReactElement {
  return (
    <TitledRow row={row}>
      {row.type === 'officer' && <OfficerItem officer={row.item} />}
      {row.type === 'filing' && <FilingItem companyNumber={companyNumber} filing={row.item} />}
      {row.type === 'charge' && <ChargeItem charge={row.item} />}
      {row.type === 'case' && <InsolvencyCaseItem insolvencyCase={row.item} />}
    </TitledRow>
  );
}
