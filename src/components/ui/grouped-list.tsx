import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { GroupedRow } from '@/components/ui/grouped-row';

interface GroupedListProps extends PropsWithChildren {
  hasInsetDividers?: boolean;
}

/** A card of a few rows, one for each child. Long lists use `GroupedRow` inside a FlashList. */
export function GroupedList({ hasInsetDividers, children }: GroupedListProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <GroupedRow
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
          hasInsetDivider={hasInsetDividers}
        >
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}
