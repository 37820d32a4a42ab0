import { useMutation } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { useDevice } from '../../contexts/DeviceContext';

/** Lets the cook pick a photo, keeps it on the phone and hands on its name. */
export function useGalleryPhoto(onKept: (photo: string) => void) {
  const { gallery } = useDevice();
  const { photos } = useAccount();
  return useMutation({
    async mutationFn() {
      const uri = await gallery.pickPhoto();
      if (uri) onKept(await photos.keep(uri));
    },
  });
}
