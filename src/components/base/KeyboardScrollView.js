import { useEffect, useImperativeHandle, useRef } from 'react';
import { Keyboard, Platform, ScrollView, TextInput } from 'react-native';

import { spacing } from '../../constants/theme';

// Leaves room for the hint or error under a field.
const FIELD_MARGIN = spacing.xxl;

/**
 * A scroll view that keeps its focused input visible after the keyboard has made it shorter.
 * Android's own scroll view already does that.
 */
export function KeyboardScrollView({ ref, onLayout, onScroll, ...props }) {
  const scrollRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  useImperativeHandle(ref, () => scrollRef.current, []);

  useEffect(() => {
    function scrollToInput(_left, top, _width, height) {
      const viewport = viewportRef.current;
      const minOffset = top + height + FIELD_MARGIN - viewport.height;
      if (minOffset > viewport.offset) {
        scrollRef.current?.scrollTo({ y: minOffset });
      }
    }

    if (Platform.OS === 'ios') {
      // `measureLayout` does not call back for an input outside of this view.
      const subscription = Keyboard.addListener('keyboardDidShow', () =>
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          scrollRef.current.getInnerViewRef(),
          scrollToInput,
        ),
      );
      return () => subscription.remove();
    }
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={event => {
        viewportRef.current.height = event.nativeEvent.layout.height;
        onLayout?.(event);
      }}
      onScroll={event => {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      {...props}
    />
  );
}
