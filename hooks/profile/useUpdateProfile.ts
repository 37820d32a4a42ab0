import { useMutation } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import type { ProfileUpdate } from '../../shared/schemas/profile';

export function useUpdateProfile() {
  const { profile } = useAccount();
  return useMutation({
    mutationFn: (update: ProfileUpdate) => profile.update(update),
  });
}
