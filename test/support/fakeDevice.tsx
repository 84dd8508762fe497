import { View } from 'react-native';

import type { DatePickerProps } from '../../src/device/datePicker';

/** Returns a device of mock functions, each with the result of a user who cancels nothing. */
export function createFakeDevice() {
  const backHandlers = new Set<() => void>();
  return {
    // A test picks a date with `fireEvent(getByTestId('date-picker'), 'pick', date)`.
    DatePicker: (props: DatePickerProps) => <View testID="date-picker" {...props} />,
    fileExporter: {
      shareFile: jest.fn().mockResolvedValue('opened'),
      saveFile: jest.fn().mockResolvedValue('saved'),
    },
    filePicker: { pickFile: jest.fn().mockResolvedValue(null) },
    haptics: { play: jest.fn() },
    systemUi: {
      appVersion: '1.2.3',
      applyAppearance: jest.fn(),
      hideSplash: jest.fn(),
      interceptBack(onBack: () => void) {
        backHandlers.add(onBack);
        return () => backHandlers.delete(onBack);
      },
    },
    viewCapture: { capturePng: jest.fn().mockResolvedValue('iVBORw0KGgo=') },
    pressBack: () => Array.from(backHandlers).at(-1)?.(),
  };
}
