import { clsx } from 'clsx';
import { Image, StyleSheet, View } from 'react-native';
import { usePhotoUri } from '../../hooks/photos/usePhotoUri';
import type { PublicProfile } from '../../shared/schemas/profile';
import { fillClass } from '../../theme/classes';
import { Text } from '../base/Text';
import { hueOf } from './hueOf';

interface Props {
  profile: Pick<PublicProfile, 'displayName' | 'avatarUrl'>;
  size?: number;
}

export function Avatar({
  profile: { displayName, avatarUrl },
  size = 44,
}: Props) {
  const [initial] = displayName.toUpperCase();
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center overflow-hidden',
        fillClass[hueOf(displayName)],
      )}
      style={{ width: size, height: size, borderRadius: size / 3 }}
    >
      <Text
        variant="heading"
        tone="on-fill"
        allowFontScaling={false}
        style={{ fontSize: size * 0.44, lineHeight: size * 0.6 }}
      >
        {initial}
      </Text>
      {avatarUrl ? <Portrait photo={avatarUrl} /> : null}
    </View>
  );
}

function Portrait({ photo }: { photo: string }) {
  const uri = usePhotoUri(photo, 'thumb');
  return uri && <Image source={{ uri }} style={StyleSheet.absoluteFill} />;
}
