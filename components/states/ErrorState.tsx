import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

interface Props {
  title?: string;
  message: string;
  onRetry: () => unknown;
}

export function ErrorState({
  title = 'That didn’t load',
  message,
  onRetry,
}: Props) {
  return (
    <EmptyState icon={CircleAlert} hue="danger" title={title} message={message}>
      <Button label="Try again" variant="outline" onPress={onRetry} />
    </EmptyState>
  );
}

export function OfflineState({ message }: { message: string }) {
  return (
    <EmptyState
      icon={WifiOff}
      hue="info"
      title="Needs connection"
      message={message}
    />
  );
}
