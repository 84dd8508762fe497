import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { THUMBNAIL_SIZE } from '../../drawing/thumbnail';
import { createStylesHook } from '../../hook/useTheme';

/** A small square of map. `children` are SVG elements drawn in a `getThumbnailFrame`. */
export function Thumbnail({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.thumbnail}>
      <Svg width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE}>
        {children}
      </Svg>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: 8,
    overflow: 'hidden',
    backgroundColor: colors.mapBackground,
  },
}));
