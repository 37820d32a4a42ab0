import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Button } from '../../../components/controls/Button';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Banner } from '../../../components/states/Banner';
import { LoadingState } from '../../../components/states/LoadingState';
import { useOnline } from '../../../hooks/sync/useOnline';

interface Props {
  isLoading: boolean;
  onRetry: () => unknown;
}

/** In the place of a note that isn't on this phone. A banner, since above the form there is little room. */
export function AbsentNote({ isLoading, onRetry }: Props) {
  const isOnline = useOnline();
  if (isLoading) return <LoadingState label="Loading the note…" />;
  return (
    <ScrollBody>
      {isOnline ? (
        <Banner title="Couldn’t load the note">
          <Button variant="link" label="Try again" onPress={onRetry} />
        </Banner>
      ) : (
        <Banner
          hue="info"
          icon={WifiOff}
          title="Needs connection"
          message="This note isn’t on this phone yet."
        />
      )}
    </ScrollBody>
  );
}
