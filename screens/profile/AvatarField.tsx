import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Avatar } from '../../components/pictures/Avatar';
import { ErrorBanner } from '../../components/states/ErrorBanner';
import { useAccount } from '../../contexts/AccountContext';
import { useDevice } from '../../contexts/DeviceContext';
import type { PublicProfile } from '../../shared/schemas/profile';

interface Props {
  profile: PublicProfile;
  onChange: (avatarUrl: string | null) => void;
}

export function AvatarField({ profile, onChange }: Props) {
  const { gallery } = useDevice();
  const { photos } = useAccount();
  const pick = useMutation({
    async mutationFn() {
      const uri = await gallery.pickPhoto();
      if (uri) onChange(await photos.keep(uri));
    },
  });

  return (
    <View className="gap-1">
      <View className="items-center">
        <Avatar profile={profile} size={96} />
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-6">
        <Button
          label="Choose a photo"
          variant="link"
          onPress={() => pick.mutate()}
        />
        {profile.avatarUrl && (
          <Button
            label="Remove photo"
            variant="link"
            onPress={() => onChange(null)}
          />
        )}
      </View>
      <ErrorBanner error={pick.error} />
    </View>
  );
}
