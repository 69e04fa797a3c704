import { createContext, type RefObject, useContext, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

type ScrollToView = (viewRef: RefObject<View | null>) => void;

export const ScrollToViewContext = createContext<ScrollToView | null>(null);

/** Returns a function that centers a view in the enclosing ScreenBody. */
export function useScrollToView(): ScrollToView {
  const scrollToView = useContext(ScrollToViewContext);
  if (!scrollToView) throw new Error('useScrollToView requires a ScreenBody ancestor.');
  return scrollToView;
}

interface ScrollContainer {
  scrollViewRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  scrollToView: ScrollToView;
  handleLayout(event: LayoutChangeEvent): void;
}

/** ScreenBody's side of useScrollToView. */
export function useScrollContainer(): ScrollContainer {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeight = useRef(0);
  const lastTarget = useRef<RefObject<View | null>>(null);

  function scrollToView(viewRef: RefObject<View | null>): void {
    lastTarget.current = viewRef;
    if (!contentRef.current) return;
    viewRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = Math.max(0, top + (height - viewportHeight.current) / 2);
      scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
    });
  }

  // The keyboard shrinks the viewport only after a field has received focus, so the scroll is repeated.
  function handleLayout(event: LayoutChangeEvent): void {
    viewportHeight.current = event.nativeEvent.layout.height;
    if (lastTarget.current) scrollToView(lastTarget.current);
  }

  return { scrollViewRef, contentRef, scrollToView, handleLayout };
}
