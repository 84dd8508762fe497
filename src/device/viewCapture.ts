import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export interface ViewCapture {
  /** Resolves to a base64 PNG of `view` at its natural pixel size. The view must be laid out. */
  capturePng(view: View): Promise<string>;
}

export const deviceViewCapture: ViewCapture = {
  // Without `useRenderInContext`, iOS reports success for a large view and returns a blank image.
  capturePng: (view) =>
    captureRef(view, { format: 'png', result: 'base64', useRenderInContext: true }),
};
