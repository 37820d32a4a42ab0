import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Banner } from '../../components/states/Banner';
import { useOnline } from '../../hooks/sync/useOnline';
import { hasCode, messageOf } from '../../services/AppError';

/** Why a transfer can't start, or why the last one failed. */
export function TransferProblem({
  title,
  error,
}: {
  title: string;
  error: Error | null;
}) {
  if (!useOnline()) {
    return (
      <Banner
        hue="warning"
        icon={WifiOff}
        title="Needs connection"
        message="This runs on the server. Try again when you’re back online."
      />
    );
  }
  if (!error || hasCode(error, 'cancelled')) return null;
  return <Banner title={title} message={messageOf(error)} />;
}
