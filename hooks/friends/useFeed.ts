import { paths } from '../../services/api/paths';
import { queryKeys } from '../../services/queryKeys';
import type { RecipeSummary } from '../../shared/schemas/recipe';
import { usePagedList } from './usePagedList';

export const useFeed = () =>
  usePagedList<RecipeSummary>(queryKeys.feed, paths.feed);
