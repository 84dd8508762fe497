import { format, parseISO } from 'date-fns';
import type { ReactNode } from 'react';

import type { DatePickerProps } from '../../src/device/datePicker';

export function BrowserDatePicker({ value, colorScheme, onPick }: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      aria-label="Pick a date"
      defaultValue={format(value, 'yyyy-MM-dd')}
      onChange={({ target }) => target.value && onPick(parseISO(target.value))}
      style={{ colorScheme, height: 48, fontSize: 16 }}
    />
  );
}
