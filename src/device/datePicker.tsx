import DateTimePicker from '@react-native-community/datetimepicker';
import type { ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';

export interface DatePickerProps {
  value: Date;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onPick(date: Date): void;
  onCancel(): void;
}

/** Shown while mounted: a system dialog on Android, an inline calendar on iOS. */
export type DatePicker = ComponentType<DatePickerProps>;

export function DeviceDatePicker(props: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={props.value}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      onValueChange={(_event, date) => props.onPick(date)}
      onDismiss={props.onCancel}
    />
  );
}
