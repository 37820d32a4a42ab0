import { useToast } from '../../components/overlays/Toast';
import { useDevice } from '../../contexts/DeviceContext';
import { useProfile } from '../profile/useProfile';

export function useShareUsername() {
  const { share } = useDevice();
  const { username } = useProfile();
  const toast = useToast();

  return () =>
    share
      .text(
        'Ladlebook',
        `Let’s swap recipes. Add me on Ladlebook: @${username}`,
      )
      .catch(() => toast('Couldn’t share your username. Try again.'));
}
