import { format, parseISO } from 'date-fns';
import type { ReactNode } from 'react';

import { FONT_FAMILY, RADIUS } from '../../src/assets/theme';
import type { DatePickerProps } from '../../src/device/datePicker';
import { useTheme } from '../../src/hook/useTheme';

export function BrowserDatePicker({ value, colorScheme, onPick }: DatePickerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <input
      type="date"
      aria-label="Pick a date"
      defaultValue={format(value, 'yyyy-MM-dd')}
      onChange={({ target }) => target.value && onPick(parseISO(target.value))}
      style={{
        colorScheme,
        height: 48,
        padding: '0 16px',
        border: `1px solid ${colors.border}`,
        borderRadius: RADIUS,
        background: colors.barBackground,
        color: colors.text,
        font: `16px ${FONT_FAMILY.regular}`,
      }}
    />
  );
}
