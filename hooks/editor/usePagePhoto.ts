import {
  queryOptions,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { paths } from '../../services/api/paths';
import type { StoredPhoto } from '../../shared/schemas/media';

/** The server fetches the picture, so the phone never contacts the site. */
const pagePhotoQuery = (
  { api, photos }: ReturnType<typeof useAccount>,
  recipeId: string,
  url: string | null,
) =>
  queryOptions({
    queryKey: ['pagePhoto', recipeId, url],
    staleTime: Infinity,
    queryFn: url
      ? async () => {
          const stored = await api.post<StoredPhoto>(paths.mediaFromUrl, {
            url,
          });
          return photos.adopt(stored.url);
        }
      : skipToken,
  });

/** Fetches a page's picture as a photo for the recipe. */
export const usePagePhoto = (recipeId: string, url: string | null) =>
  useQuery(pagePhotoQuery(useAccount(), recipeId, url));

/** For a recipe that was saved before its page's picture came: adds it once it does. */
export function useLatePagePhoto() {
  const account = useAccount();
  const queryClient = useQueryClient();

  return async (recipeId: string, url: string) => {
    const photoUrl = await queryClient.fetchQuery(
      pagePhotoQuery(account, recipeId, url),
    );
    const base = await account.recipes.one(recipeId);
    if (base && !base.photoUrl)
      await account.recipes.save({
        id: recipeId,
        draft: { ...base, photoUrl },
        base,
      });
  };
}
