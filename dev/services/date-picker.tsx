import { useState, type ReactElement } from 'react';

import { ActionButton } from '@/components/ui/action-button';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import type { DatePickerProps } from '@/lib/services/media';

export function DatePicker({
  title,
  initialDate,
  maximumDate,
  isVisible,
  onSelect,
  onClose,
}: DatePickerProps): ReactElement {
  const [date, setDate] = useState(initialDate);
  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      footer={<ActionButton label="Done" disabled={!date} onPress={() => onSelect(date)} />}
    >
      <input
        type="date"
        aria-label="Date"
        max={maximumDate}
        value={date}
        onChange={(event) => setDate(event.target.value)}
        style={{
          padding: 14,
          border: '1px solid #8e98b6',
          borderRadius: 12,
          font: '16px Inter-Regular',
        }}
      />
    </BottomSheet>
  );
}
