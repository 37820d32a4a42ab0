import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import { paths } from '../../services/api/paths';
import { newId } from '../../services/newId';
import type { Recipe } from '../../shared/schemas/recipe';

/** Has the server copy a recipe, and pulls the copy onto the phone. */
export function useSaveCopy(originId: string) {
  const { api, sync } = useAccount();
  // Kept across failures, so that trying again after a lost reply makes no second copy.
  const [id, setId] = useState(newId);

  return useMutation({
    mutationFn: () => api.post<Recipe>(paths.copy(originId), { id }),
    async onSuccess() {
      setId(newId());
      await sync.now();
    },
  });
}
