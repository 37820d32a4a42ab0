import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

/** For a page that ends in its only field: brings the field and its button into view when typing starts. */
export function useEndAboveKeyboard() {
  const page = useRef<ScrollView>(null);
  useFocusEffect(
    useCallback(() => {
      const shown = Keyboard.addListener('keyboardDidShow', () =>
        page.current?.scrollToEnd(),
      );
      return () => shown.remove();
    }, []),
  );
  return page;
}
