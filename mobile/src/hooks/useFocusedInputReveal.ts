import { type RefObject, useRef } from 'react';
import { Platform, type ScrollView, type ScrollViewProps, TextInput } from 'react-native';
import { spacing } from '../theme/tokens';

interface RevealProps extends Required<Pick<ScrollViewProps, 'onScroll' | 'onLayout'>> {
  ref: RefObject<ScrollView | null>;
}

/** Returns the props that keep the focused input visible when the keyboard shrinks a scroll view, as Android does. */
export function useFocusedInputReveal(): RevealProps {
  const ref = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  return {
    ref,
    onScroll({ nativeEvent }) {
      scrollOffsetRef.current = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent: { layout } }) {
      const nativeScrollView = Platform.OS === 'ios' && ref.current?.getNativeScrollRef();
      if (!nativeScrollView) return;
      // The position excludes the scroll offset, and an input outside the scroll view reports none.
      TextInput.State.currentlyFocusedInput()?.measureLayout(nativeScrollView, (_left, top, _width, height) => {
        const minOffset = top + height + spacing.lg - layout.height;
        if (scrollOffsetRef.current < minOffset) ref.current?.scrollTo({ y: minOffset, animated: false });
      });
    },
  };
}
