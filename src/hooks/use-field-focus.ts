import { use, useEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';

import { FocusedFieldContext } from './use-field-in-view';

interface FieldFocus {
  isFocused: boolean;
  /** For the view around the input and its message, which must not be collapsable. */
  viewRef: RefObject<View | null>;
  onFocus: () => void;
  onBlur: () => void;
}

/** Has the screen keep a text input clear of the keyboard. */
export function useFieldFocus(): FieldFocus {
  const [isFocused, setFocused] = useState(false);
  const viewRef = useRef<View>(null);
  const setFocusedField = use(FocusedFieldContext);

  useEffect(() => {
    if (!isFocused) return;
    setFocusedField?.(viewRef.current);
    return () => setFocusedField?.(null);
  }, [isFocused, setFocusedField]);

  return { isFocused, viewRef, onFocus: () => setFocused(true), onBlur: () => setFocused(false) };
}
