import { useMutation } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';

/** Keeps a photo from the camera or the gallery on the phone, and hands on its name. */
export function useKeepPhoto(onKept: (photo: string) => void) {
  const { photos } = useAccount();
  return useMutation({
    async mutationFn(take: () => string | Promise<string | null>) {
      const uri = await take();
      if (uri) onKept(await photos.keep(uri));
    },
  });
}
