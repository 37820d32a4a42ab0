import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Banner } from '../../../components/states/Banner';
import { useDevice } from '../../../contexts/DeviceContext';
import { useCameraAccess } from '../../../hooks/capture/useCameraAccess';
import { AppError } from '../../../services/AppError';
import { LiveCamera } from './LiveCamera';
import { NoCamera } from './NoCamera';

export interface CameraViewProps {
  title: string;
  hint?: string;
  /** A banner. */
  notice?: ReactNode;
  /** Gets the URI of an upright JPEG. If it rejects, the cook sees why. */
  onPhoto: (uri: string) => unknown;
  onClose: () => void;
}

/** Gets one photo, from the camera or the gallery, and fills the screen meanwhile. */
export function CameraView({
  title,
  hint,
  notice,
  onPhoto,
  onClose,
}: CameraViewProps) {
  const { gallery, haptics } = useDevice();
  const { access, inForeground, openSettings } = useCameraAccess();
  const focused = useIsFocused();
  const [error, setError] = useState<unknown>(null);

  async function take(photo: Promise<string | null>) {
    setError(null);
    try {
      const uri = await photo;
      if (uri) await onPhoto(uri);
    } catch (failure) {
      setError(failure);
    }
  }

  const page = {
    title,
    notice: error ? <PhotoProblem error={error} /> : notice,
    onGallery: () => take(gallery.pickPhoto()),
    onClose,
  };
  if (access === 'denied' || access === 'unavailable') {
    return <NoCamera {...page} reason={access} onOpenSettings={openSettings} />;
  }
  return (
    <LiveCamera
      {...page}
      hint={hint}
      allowed={access === 'granted'}
      active={focused && inForeground}
      onShutter={shutter => {
        haptics.tap();
        return take(shutter.takePhoto());
      }}
    />
  );
}

function PhotoProblem({ error }: { error: unknown }) {
  const message =
    error instanceof AppError
      ? error.message
      : 'Try again, or pick a JPEG or PNG picture.';
  return <Banner title="Couldn’t use that photo" message={message} />;
}
