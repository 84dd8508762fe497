import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ComponentType, type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

export interface DatePickerProps {
  value: Date;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  /** The iOS calendar calls this for each change of day, month or year, and stays open. */
  onPick(date: Date): void;
  /** The picker closed itself: after a pick, a cancel or a failure. */
  onClose(): void;
}

/** Shown while mounted: a system dialog on Android, an inline calendar on iOS. */
export type DatePicker = ComponentType<DatePickerProps>;

/** The library's own component reopens the dialog whenever a callback prop changes identity. */
function AndroidDateDialog({ value, onPick, onClose }: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      onValueChange(_event, date) {
        onPick(date);
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    // `dismiss` rejects if the activity is gone, in which case so is the dialog.
    return () => void DateTimePickerAndroid.dismiss('date').catch(() => undefined);
  }, []);
  return null;
}

function IosCalendar({ value, colorScheme, accentColor, onPick }: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={value}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, date) => onPick(date)}
      style={styles.calendar}
    />
  );
}

export const DeviceDatePicker: DatePicker =
  Platform.OS === 'android' ? AndroidDateDialog : IosCalendar;

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
