import { useEffect, useRef, type RefObject } from 'react';
import { TextInput, type ScrollView, type View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/** Keeps the field's label visible above its input. */
const LABEL_CLEARANCE = 40;

interface ScrollRefs {
  scrollViewRef: RefObject<ScrollView | null>;
  /** For the scroll view's only child. */
  contentRef: RefObject<View | null>;
}

/** For a scroll view that shrinks above the keyboard, which on iOS hides an input near its bottom. */
export function useScrollToFocusedInput(): ScrollRefs {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, y - LABEL_CLEARANCE) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return { scrollViewRef, contentRef };
}
