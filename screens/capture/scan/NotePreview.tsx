import { Image, View } from 'react-native';
import { usePhotoUri } from '../../../hooks/photos/usePhotoUri';

const backdrop = { position: 'absolute', inset: -24, opacity: 0.3 } as const;
const whole = { position: 'absolute', inset: 16 } as const;

interface Props {
  photo: string;
  /** How far down the reading line is, from 0 to 1. */
  readTo?: number;
}

export function NotePreview({ photo, readTo }: Props) {
  const uri = usePhotoUri(photo);
  return (
    <View className="min-h-52 grow overflow-hidden rounded-card bg-camera">
      {uri && (
        <>
          <Image
            aria-hidden
            source={{ uri }}
            blurRadius={24}
            style={backdrop}
          />
          <Image
            aria-label="Your note"
            source={{ uri }}
            resizeMode="contain"
            style={whole}
          />
        </>
      )}
      {readTo ? (
        <View
          className="border-b-2 border-accent"
          style={{ height: `${readTo * 100}%` }}
        >
          <View className="flex-1 bg-accent opacity-10" />
        </View>
      ) : null}
    </View>
  );
}
