import { useMutation } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import type { ProfileUpdate } from '../../shared/schemas/profile';

export function useUpdateProfile() {
  const { profile, sync } = useAccount();
  return useMutation({
    mutationFn: (update: ProfileUpdate) => profile.update(update),
    // A pull that was on its way may still bring the old username.
    onSuccess: () => sync.ifConnected(),
  });
}
