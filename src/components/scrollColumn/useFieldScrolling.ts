import { createContext, type RefObject, useCallback, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView, View } from 'react-native';

const MARGIN_POINTS = 12;

/** A field reports its view here when it gains the focus or shows an error, and null on blur. */
export const FocusedFieldContext = createContext<(field: View | null) => void>(() => undefined);

interface FieldScrolling {
  scrollRef: RefObject<ScrollView | null>;
  setFocusedField(field: View | null): void;
  scrollToFocusedField(): void;
  trackOffset(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/**
 * Keeps the focused field in view with its label and error. The system scrolls at most to the
 * input itself, and iOS does not scroll when the keyboard shrinks the scroll view afterwards.
 */
export function useFieldScrolling(): FieldScrolling {
  const scrollRef = useRef<ScrollView>(null);
  const fieldRef = useRef<View | null>(null);
  const offsetRef = useRef(0);

  const scrollToFocusedField = useCallback(() => {
    fieldRef.current?.measureInWindow((_fieldX, fieldY, _fieldWidth, fieldHeight) => {
      scrollRef.current?.getNativeScrollRef()?.measureInWindow((_x, y, _width, height) => {
        const topOverflow = y - fieldY + MARGIN_POINTS;
        const bottomOverflow = fieldY + fieldHeight - (y + height) + MARGIN_POINTS;
        // The bottom wins for a field taller than the view: the caret and the error are there.
        const distance = Math.max(bottomOverflow, Math.min(0, -topOverflow));
        if (distance === 0) return;
        scrollRef.current?.scrollTo({ y: Math.max(0, offsetRef.current + distance) });
      });
    });
  }, []);

  const setFocusedField = useCallback(
    (field: View | null) => {
      fieldRef.current = field;
      scrollToFocusedField();
    },
    [scrollToFocusedField],
  );

  function trackOffset({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    offsetRef.current = nativeEvent.contentOffset.y;
  }

  return { scrollRef, setFocusedField, scrollToFocusedField, trackOffset };
}
