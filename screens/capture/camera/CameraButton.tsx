import clsx from 'clsx';
import { View } from 'react-native';
import { type Glyph, Icon } from '../../../components/base/Icon';
import {
  Touchable,
  type TouchableProps,
} from '../../../components/base/Touchable';

interface Props extends TouchableProps {
  icon: Glyph;
  label: string;
  /** Given, the button is a switch. */
  on?: boolean;
}

export function CameraButton({ icon, label, on, ...rest }: Props) {
  return (
    <Touchable
      role={on === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={on}
      className={clsx(
        'h-12 w-12 items-center justify-center rounded-full',
        on && 'bg-on-camera',
      )}
      {...rest}
    >
      <Icon glyph={icon} size={24} tone={on ? 'camera' : 'on-camera'} />
    </Touchable>
  );
}

export function ShutterButton(props: TouchableProps) {
  return (
    <Touchable
      aria-label="Take photo"
      className="rounded-full border-[3px] border-on-camera p-1"
      {...props}
    >
      <View className="h-14 w-14 rounded-full bg-on-camera" />
    </Touchable>
  );
}
