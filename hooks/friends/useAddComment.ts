import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import { paths } from '../../services/api/paths';
import { newId } from '../../services/newId';
import type { CommentWrite } from '../../shared/schemas/comment';
import { useRefreshSocial } from './useRefreshSocial';

export function useAddComment(recipeId: string) {
  const { api } = useAccount();
  // A try whose reply was lost may have arrived, so the same words go again under the same id.
  const unconfirmed = useRef<CommentWrite>(null);

  return useMutation({
    async mutationFn(text: string) {
      if (unconfirmed.current?.text !== text)
        unconfirmed.current = { id: newId(), text };
      await api.post(paths.comments(recipeId), unconfirmed.current);
      unconfirmed.current = null;
    },
    onSettled: useRefreshSocial(),
  });
}
