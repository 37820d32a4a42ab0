import { clsx } from 'clsx';
import { useRef } from 'react';
import { Pressable, type PressableProps } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  /** While a returned promise is pending, further taps are ignored. */
  onPress: () => unknown;
}

/** The base of every control: thumb-sized, and it shows that it was pressed. */
export function Touchable({
  role = 'button',
  className,
  disabled,
  onPress,
  ...rest
}: TouchableProps) {
  const running = useRef(false);

  async function pressOnce() {
    if (running.current) return;
    running.current = true;
    try {
      await onPress();
    } finally {
      running.current = false;
    }
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={pressOnce}
      className={clsx(
        'min-h-touch min-w-touch active:opacity-60',
        disabled && 'opacity-50',
        className,
      )}
      {...rest}
    />
  );
}
