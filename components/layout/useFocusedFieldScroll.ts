import { useRef, type RefObject } from 'react';
import type {
  FocusEvent,
  HostInstance,
  LayoutChangeEvent,
  View,
} from 'react-native';
import { SPACING } from '@/theme/tokens';

interface FocusedFieldScroll {
  /** Spread these on a view that holds the fields, at the top of the content. */
  contentProps: {
    ref: RefObject<View | null>;
    collapsable: false;
    onFocus: (event: FocusEvent) => void;
    onBlur: () => void;
  };
  /** The scroll view's `onLayout`. */
  handleViewportLayout: (event: LayoutChangeEvent) => void;
}

/** Keeps the focused field visible when the keyboard shrinks a sheet's scroll view. */
export function useFocusedFieldScroll(
  scrollToOffset: (offset: number) => void
): FocusedFieldScroll {
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<HostInstance | null>(null);

  function handleViewportLayout(event: LayoutChangeEvent): void {
    const viewportHeight = event.nativeEvent.layout.height;
    if (!contentRef.current) return;
    focusedFieldRef.current?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) =>
        scrollToOffset(
          Math.max(0, top + height + SPACING.gutter - viewportHeight)
        )
    );
  }

  return {
    contentProps: {
      ref: contentRef,
      collapsable: false,
      onFocus(event) {
        focusedFieldRef.current = event.target;
      },
      onBlur() {
        focusedFieldRef.current = null;
      },
    },
    handleViewportLayout,
  };
}
