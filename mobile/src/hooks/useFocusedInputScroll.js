import { useRef } from 'react';
import { TextInput } from 'react-native';

/**
 * Keeps the focused input `bottomOffset` above the end of a sheet's scroll view, which the keyboard shrinks.
 * Returns the `scrollViewProps`, and the `contentRef` for the scroll view's only child.
 */
export function useFocusedInputScroll(bottomOffset) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const viewportRef = useRef({ y: 0, height: 0 });

  function scrollToFocusedInput() {
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (left, top, width, height) => {
      const y = top + height + bottomOffset - viewportRef.current.height;
      if (y > viewportRef.current.y) scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }

  function handleLayout({ nativeEvent: { layout } }) {
    const hasShrunk = layout.height < viewportRef.current.height;
    viewportRef.current.height = layout.height;
    if (hasShrunk) scrollToFocusedInput();
  }

  function handleScroll({ nativeEvent: { contentOffset } }) {
    viewportRef.current.y = contentOffset.y;
  }

  const scrollViewProps = {
    ref: scrollViewRef,
    onLayout: handleLayout,
    onScroll: handleScroll,
    onContentSizeChange: scrollToFocusedInput,
  };
  return { scrollViewProps, contentRef };
}
