import { useState } from 'react';
import type { View } from 'react-native';

import { setPngResolution } from '../../formats/pngResolution';
import { buildPngScene, type PngLayout } from '../../formats/sheet/pngSheet';
import type { PrintColors } from '../../formats/sheet/printStyle';
import { useDevice } from '../../hook/useDevice';
import type { PngCanvasProps } from './components/pngCanvas';

interface PngCapture {
  /** While this is not null, the screen must mount a `PngCanvas` with it. */
  canvasProps: PngCanvasProps | null;
  /** Resolves to a base64 PNG. */
  capturePng(layout: PngLayout, colors: PrintColors): Promise<string>;
}

/** The layout event can precede the mounting and painting of the native views. */
const PAINT_DELAY_MS = 100;

export function usePngCapture(): PngCapture {
  const { viewCapture } = useDevice();
  const [canvasProps, setCanvasProps] = useState<PngCanvasProps | null>(null);

  async function capturePng(layout: PngLayout, colors: PrintColors): Promise<string> {
    const scene = buildPngScene(layout.sheet);
    try {
      const view = await new Promise<View>((onReady) =>
        setCanvasProps({ layout, scene, colors, onReady }),
      );
      await new Promise((resolve) => setTimeout(resolve, PAINT_DELAY_MS));
      return setPngResolution(await viewCapture.capturePng(view));
    } finally {
      setCanvasProps(null);
    }
  }

  return { canvasProps, capturePng };
}
