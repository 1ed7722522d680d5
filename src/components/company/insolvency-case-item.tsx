import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { InsolvencyCase } from '@/api/generated';
import { DetailLine } from '@/components/company/detail-line';
import { IconTile } from '@/components/ui/icon-tile';
import { KeyValueItem } from '@/components/ui/key-value-item';
import { ListItem } from '@/components/ui/list-item';
import { createThemedStyles } from '@/hooks/use-colors';
import { describePractitioner, SOLVENT_CASE_NOTE } from '@/lib/company-text';
import { formatDate } from '@/lib/format';

export function InsolvencyCaseItem({
  insolvencyCase,
}: {
  insolvencyCase: InsolvencyCase;
}): ReactElement {
  const styles = useStyles();
  const { type, is_solvent: isSolvent, dates, practitioners } = insolvencyCase;
  return (
    <>
      <ListItem
        testID="insolvency-case"
        title={type.label}
        detail={isSolvent ? SOLVENT_CASE_NOTE : undefined}
        leading={
          <IconTile
            icon={isSolvent ? 'information-circle' : 'warning'}
            tone={isSolvent ? 'accent' : 'error'}
          />
        }
      />
      {dates.map(({ label, date }, index) => (
        <View key={index} style={styles.part}>
          <KeyValueItem label={label} value={formatDate(date)} />
        </View>
      ))}
      <View style={styles.part}>
        {practitioners.length === 0 && <KeyValueItem label="Practitioners" value="None named" />}
        {practitioners.map((practitioner, index) => (
          <ListItem
            key={index}
            title={practitioner.name}
            detail={describePractitioner(practitioner)}
            leading={<IconTile name={practitioner.name} tone="neutral" isRound />}
          >
            <DetailLine text={practitioner.address} />
          </ListItem>
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  part: { borderTopWidth: 1, borderColor: colors.divider },
}));
