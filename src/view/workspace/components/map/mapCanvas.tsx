import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Frame, Viewport } from '../../../../drawing/viewport';

interface MapCanvasProps {
  /** The frame that `children` are drawn in. */
  frame: Frame;
  liveViewport: SharedValue<Viewport>;
  children: ReactNode;
}

/**
 * Shows layers drawn for `frame` at the live viewport. The inner view maps the frame's points back
 * to metres and commits together with the paths; the outer view maps metres to the screen on the
 * UI thread. Neither needs a reset when the frame changes, so the map never jumps.
 *
 * Both use scaleX and scaleY, because `scale` also scales z and would cube the determinant.
 */
export function MapCanvas({ frame, liveViewport, children }: MapCanvasProps): ReactNode {
  const liveStyle = useAnimatedStyle(() => {
    const { left, top, scale } = liveViewport.get();
    return {
      transform: [
        { translateX: -left * scale },
        { translateY: top * scale },
        { scaleX: scale },
        { scaleY: scale },
      ],
    };
  });
  const frameStyle = {
    width: frame.width,
    height: frame.height,
    transform: [
      { translateX: frame.left },
      { translateY: -frame.top },
      { scaleX: 1 / frame.scale },
      { scaleY: 1 / frame.scale },
    ],
  };

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.layer, liveStyle]}>
      <View style={[styles.layer, frameStyle]}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none', transformOrigin: 'left top' },
});
