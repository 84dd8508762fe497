import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export interface ViewCapture {
  /** Resolves to a base64 PNG of `view` at its natural pixel size. */
  capturePng(view: View): Promise<string>;
}

export const deviceViewCapture: ViewCapture = {
  capturePng: (view) =>
    captureRef(view, { format: 'png', result: 'base64', useRenderInContext: true }),
};
