import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { GUTTER } from '../../assets/theme';
import { screenStyles } from '../screen';
import { FocusedFieldContext, useFieldScrolling } from './useFieldScrolling';

/** For every scroll view and list. The system's overscroll glow and scroll bar cannot be red. */
export const SCROLL_PROPS = {
  overScrollMode: 'never',
  showsVerticalScrollIndicator: false,
  showsHorizontalScrollIndicator: false,
  keyboardShouldPersistTaps: 'handled',
} as const satisfies ScrollViewProps;

/** The scrolling body of a screen. */
export function ScrollColumn({ contentContainerStyle, ...props }: ScrollViewProps): ReactNode {
  const { scrollRef, setFocusedField, scrollToFocusedField, trackOffset } = useFieldScrolling();
  return (
    <FocusedFieldContext value={setFocusedField}>
      <ScrollView
        {...SCROLL_PROPS}
        ref={scrollRef}
        onLayout={scrollToFocusedField}
        onScroll={trackOffset}
        scrollEventThrottle={16}
        contentContainerStyle={[screenStyles.column, styles.content, contentContainerStyle]}
        {...props}
      />
    </FocusedFieldContext>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingTop: 6, paddingBottom: GUTTER },
});
