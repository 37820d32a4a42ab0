import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Banner } from '../../components/states/Banner';
import { useOnline } from '../../hooks/sync/useOnline';

/** Shows nothing while online. */
export function NeedsConnection({ message }: { message: string }) {
  return useOnline() ? null : (
    <Banner
      hue="info"
      icon={WifiOff}
      title="Needs connection"
      message={message}
    />
  );
}
