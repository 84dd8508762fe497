import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, TurboModuleRegistry } from 'react-native';

const INITIAL_DATE = new Date(2027, 0, 9);
const PICKED_DATE = new Date(2026, 11, 28);

// Only the native module is replaced, so the library's own JavaScript runs.
const nativeDialog = { open: jest.fn(), dismiss: jest.fn() };
const getNativeModule = TurboModuleRegistry.getEnforcing;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation((name) => (name.startsWith('RNC') ? nativeDialog : getNativeModule(name)));
const { DeviceDatePicker } = jest.requireActual('../../src/device/datePicker');

async function renderPicker() {
  const callbacks = { onPick: jest.fn(), onClose: jest.fn() };
  const props = { value: INITIAL_DATE, colorScheme: 'dark', accentColor: '#36B97C', ...callbacks };
  await render(<DeviceDatePicker {...props} />);
  await act(() => jest.runAllTimersAsync());
  return props;
}

beforeEach(() => {
  nativeDialog.open.mockReset().mockReturnValue(new Promise(() => undefined));
  nativeDialog.dismiss.mockReset().mockResolvedValue(true);
});

if (Platform.OS === 'android') {
  test('opens the dialog on the given date', async () => {
    await renderPicker();

    expect(nativeDialog.open).toHaveBeenCalledWith(
      expect.objectContaining({ value: INITIAL_DATE.getTime() }),
    );
  });

  test('does not reopen the dialog on a render with new callbacks', async () => {
    const props = await renderPicker();

    await screen.rerender(<DeviceDatePicker {...props} onPick={jest.fn()} onClose={jest.fn()} />);

    expect(nativeDialog.open).toHaveBeenCalledTimes(1);
  });

  test('reports the picked date and closes', async () => {
    nativeDialog.open.mockResolvedValue({
      action: 'dateSetAction',
      timestamp: PICKED_DATE.getTime(),
    });

    const { onPick, onClose } = await renderPicker();

    expect(onPick).toHaveBeenCalledWith(PICKED_DATE);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('closes with no date on cancel', async () => {
    nativeDialog.open.mockResolvedValue({ action: 'dismissedAction' });

    const { onPick, onClose } = await renderPicker();

    expect(onPick).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('closes if the dialog fails to open', async () => {
    nativeDialog.open.mockRejectedValue(new Error('E_NO_ACTIVITY'));

    const { onClose } = await renderPicker();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('dismisses the dialog on unmount', async () => {
    await renderPicker();

    await screen.unmount();

    expect(nativeDialog.dismiss).toHaveBeenCalledTimes(1);
  });
} else {
  test("shows a calendar on the given date, in the app's colours", async () => {
    await renderPicker();

    expect(screen.root?.props).toMatchObject({
      mode: 'date',
      date: INITIAL_DATE.getTime(),
      themeVariant: 'dark',
      accentColor: '#36B97C',
    });
  });

  test('reports a change and stays open, since a change of month is one too', async () => {
    const { onPick, onClose } = await renderPicker();

    await fireEvent(screen.root!, 'change', { nativeEvent: { timestamp: PICKED_DATE.getTime() } });

    expect(onPick).toHaveBeenCalledWith(PICKED_DATE);
    expect(onClose).not.toHaveBeenCalled();
  });
}
