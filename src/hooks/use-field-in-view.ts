import { createContext, useCallback, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

/** How a field tells its screen that it has the keyboard, or with null that it has given it up. */
export const FocusedFieldContext = createContext<((field: View | null) => void) | undefined>(undefined);

/** Scrolls the screen down as far as it takes to show a view, but not past the view's top. */
export const RevealContext = createContext<((view: View | null) => void) | undefined>(undefined);

interface FieldInView {
  scrollRef: RefObject<ScrollView | null>;
  /** For the view that is scrolled. */
  contentRef: RefObject<View | null>;
  scrollProps: Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'onContentSizeChange' | 'scrollEventThrottle'>;
  setField: (field: View | null) => void;
  reveal: (view: View | null) => void;
}

/**
 * Keeps the focused field and the message beneath it in view as the keyboard shrinks a scroll view.
 * The system reveals the caret at most, and knows nothing of a footer.
 */
export function useFieldInView(): FieldInView {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const field = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });

  const reveal = useCallback((view: View | null) => {
    if (!contentRef.current) return;
    view?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = Math.min(top, top + height - viewport.current.height);
      if (y > viewport.current.top) scrollRef.current?.scrollTo({ y });
    });
  }, []);

  const setField = useCallback(
    (view: View | null) => {
      field.current = view;
      reveal(view);
    },
    [reveal],
  );

  return {
    scrollRef,
    contentRef,
    scrollProps: {
      scrollEventThrottle: 50,
      onScroll: ({ nativeEvent }) => void (viewport.current.top = nativeEvent.contentOffset.y),
      onContentSizeChange: () => reveal(field.current),
      onLayout({ nativeEvent }) {
        viewport.current.height = nativeEvent.layout.height;
        reveal(field.current);
      },
    },
    setField,
    reveal,
  };
}
