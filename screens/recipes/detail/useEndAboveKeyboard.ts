import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { Keyboard, type ScrollView, type ScrollViewProps } from 'react-native';

/** For a page that ends in its only field: keeps the field and its button in view during typing. */
export function useEndAboveKeyboard() {
  const ref = useRef<ScrollView>(null);
  // Not `Keyboard.isVisible()`: the last screen's keyboard may still be up when this one opens.
  const [typing, setTyping] = useState(false);
  const showEnd = useCallback(() => ref.current?.scrollToEnd(), []);

  useFocusEffect(
    useCallback(() => {
      const shown = Keyboard.addListener('keyboardDidShow', () => {
        setTyping(true);
        showEnd();
      });
      const hidden = Keyboard.addListener('keyboardDidHide', () =>
        setTyping(false),
      );
      return () => {
        shown.remove();
        hidden.remove();
        setTyping(false);
      };
    }, [showEnd]),
  );

  const whileTyping = {
    // On Android the page shrinks only after the keyboard has been reported.
    onLayout: showEnd,
    // The field grows with its text, and by an error.
    onContentSizeChange: showEnd,
    // Otherwise a cook who scrolls away would be pulled back.
    keyboardDismissMode: 'on-drag',
  } satisfies ScrollViewProps;
  return { typing, scrollProps: { ref, ...(typing && whileTyping) } };
}
