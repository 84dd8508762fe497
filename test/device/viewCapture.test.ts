import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { deviceViewCapture } from '../../src/device/viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const view = {} as View;

test('captures base64 at natural size, by the method that suits a large view', async () => {
  jest.mocked(captureRef).mockResolvedValue('iVBORw==');

  expect(await deviceViewCapture.capturePng(view)).toBe('iVBORw==');
  expect(captureRef).toHaveBeenCalledWith(view, {
    format: 'png',
    result: 'base64',
    useRenderInContext: true,
  });
});

test('rejects when the capture fails', async () => {
  jest.mocked(captureRef).mockRejectedValue(new Error('Failed to snapshot view tag 7'));

  await expect(deviceViewCapture.capturePng(view)).rejects.toThrow('Failed to snapshot');
});
