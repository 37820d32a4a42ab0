import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

/** Whether the keyboard has come up on this screen. */
export function useTyping() {
  // Not `Keyboard.isVisible()`: the last screen's keyboard may still be up when this one opens.
  const [typing, setTyping] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const shown = Keyboard.addListener('keyboardDidShow', () =>
        setTyping(true),
      );
      const hidden = Keyboard.addListener('keyboardDidHide', () =>
        setTyping(false),
      );
      return () => {
        shown.remove();
        hidden.remove();
        setTyping(false);
      };
    }, []),
  );
  return typing;
}
