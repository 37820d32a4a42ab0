import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Button, type ButtonProps } from './Button';
import { useOnline } from '../../hooks/sync/useOnline';

const OFFLINE = {
  label: 'Needs connection',
  icon: WifiOff,
  variant: 'outline',
  disabled: true,
} as const;

/** A button for something that only the server can do. */
export function OnlineButton(props: ButtonProps) {
  const online = useOnline();
  return <Button {...props} {...(!online && OFFLINE)} />;
}
