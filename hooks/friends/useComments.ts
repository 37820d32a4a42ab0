import { paths } from '../../services/api/paths';
import { queryKeys } from '../../services/queryKeys';
import type { Comment } from '../../shared/schemas/comment';
import { usePagedList } from './usePagedList';

/** The newest first. */
export const useComments = (recipeId: string) =>
  usePagedList<Comment>(queryKeys.comments(recipeId), paths.comments(recipeId));
