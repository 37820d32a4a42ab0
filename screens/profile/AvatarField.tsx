import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Avatar } from '../../components/pictures/Avatar';
import { ErrorBanner } from '../../components/states/ErrorBanner';
import { useDevice } from '../../contexts/DeviceContext';
import { useKeepPhoto } from '../../hooks/photos/useKeepPhoto';
import type { PublicProfile } from '../../shared/schemas/profile';

interface Props {
  profile: PublicProfile;
  onChange: (avatarUrl: string | null) => void;
}

export function AvatarField({ profile, onChange }: Props) {
  const { gallery } = useDevice();
  const keepPhoto = useKeepPhoto(onChange);

  return (
    <View className="gap-1">
      <View className="items-center">
        <Avatar profile={profile} size={96} />
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-6">
        <Button
          label="Choose a photo"
          variant="link"
          onPress={() => keepPhoto.mutate(() => gallery.pickPhoto())}
        />
        {profile.avatarUrl && (
          <Button
            label="Remove photo"
            variant="link"
            onPress={() => onChange(null)}
          />
        )}
      </View>
      <ErrorBanner error={keepPhoto.error} />
    </View>
  );
}
