import { memo, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect, Text } from 'react-native-svg';

import { StrokePath } from '../../../components/strokePath';
import type { Scene } from '../../../drawing/scene';
import { buildLegend } from '../../../formats/sheet/legend';
import type { PngLayout } from '../../../formats/sheet/pngSheet';
import { LEGEND_STROKE_WIDTH, type PrintColors } from '../../../formats/sheet/printStyle';
import { PrintScene } from './printScene';

export interface PngCanvasProps {
  layout: PngLayout;
  scene: Scene;
  colors: PrintColors;
  /** Called with the view to capture, once it is laid out. */
  onReady(view: View): void;
}

/** The sheet at the PNG's pixel size, out of sight. It is mounted only during a capture. */
export const PngCanvas = memo(function PngCanvas(props: PngCanvasProps): ReactNode {
  const { layout, scene, colors, onReady } = props;
  const { sheet, viewSize, viewBoxSize } = layout;
  const viewRef = useRef<View>(null);
  return (
    <View aria-hidden style={styles.clip}>
      <View
        ref={viewRef}
        testID="png-canvas"
        collapsable={false}
        onLayout={() => viewRef.current && onReady(viewRef.current)}
        style={[styles.canvas, viewSize]}
      >
        <Svg {...viewSize} viewBox={`0 0 ${viewBoxSize.width} ${viewBoxSize.height}`}>
          {/* It overhangs the sheet, so that rounding leaves no translucent edge. */}
          <Rect x="-1%" y="-1%" width="102%" height="102%" fill={colors.paper} />
          <PrintScene scene={scene} view={sheet.content.view} colors={colors} />
          {buildLegend(sheet).map(({ id, path, texts }) => (
            <G key={id}>
              <StrokePath data={path} color={colors.ink} width={LEGEND_STROKE_WIDTH} />
              {texts.map(({ text, ...textProps }, index) => (
                <Text key={index} {...textProps} fill={colors.ink}>
                  {text}
                </Text>
              ))}
            </G>
          ))}
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  clip: { position: 'absolute', width: 0, height: 0, overflow: 'hidden' },
  canvas: { position: 'absolute', top: 0, left: 0 },
});
