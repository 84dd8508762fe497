import { format, parseISO } from 'date-fns';
import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { AppText } from '../../../components/appText';
import { Icon } from '../../../components/icon';
import { useFieldStyles } from '../../../components/textField';
import { Touchable } from '../../../components/touchable';
import { useDevice } from '../../../hook/useDevice';
import { createStylesHook, useTheme } from '../../../hook/useTheme';
import { DATE_PATTERN } from '../formValues';
import { DateSteppers } from './dateSteppers';

interface DateFieldProps {
  /** A calendar date in `DATE_PATTERN`. */
  value: string;
  onChange(value: string): void;
}

export function DateField({ value, onChange }: DateFieldProps): ReactNode {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { DatePicker } = useDevice();
  const { colors, colorScheme, isRed } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const date = parseISO(value);
  const text = format(date, 'd MMMM yyyy');
  const changeDate = (newDate: Date): void => onChange(format(newDate, DATE_PATTERN));

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <View style={fieldStyles.field}>
      <AppText variant="label" color="secondaryText">
        Date
      </AppText>
      <Touchable
        aria-label={`Date, ${text}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={[fieldStyles.box, styles.button, isOpen && fieldStyles.focused]}
      >
        <AppText style={styles.text}>{text}</AppText>
        <Icon name="calendar-outline" color="secondaryText" />
      </Touchable>
      {isOpen && isRed && <DateSteppers date={date} onChange={changeDate} />}
      {isOpen && !isRed && (
        <DatePicker
          value={date}
          colorScheme={colorScheme}
          accentColor={colors.accent}
          onPick={changeDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(() => ({
  button: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, fontSize: 16 },
}));
