import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Text } from '../../../components/base/Text';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { EmptyState } from '../../../components/states/EmptyState';
import type { CameraPageProps } from './LiveCamera';

const REASONS = {
  denied: {
    title: 'Camera access is off',
    message:
      'Allow the camera for Ladlebook in your phone’s settings, or pick a photo that you already have.',
  },
  unavailable: {
    title: 'No camera found',
    message: 'You can still pick a photo that you already have.',
  },
};

interface Props extends CameraPageProps {
  reason: keyof typeof REASONS;
  onOpenSettings: () => unknown;
}

export function NoCamera({
  title,
  reason,
  notice,
  onGallery,
  onOpenSettings,
  onClose,
}: Props) {
  const header = (
    <View className="flex-row items-center gap-1 p-2">
      <IconButton icon={X} label="Close" onPress={onClose} />
      <Text role="heading" variant="heading" className="shrink">
        {title}
      </Text>
    </View>
  );
  return (
    <View className="flex-1 bg-canvas">
      <Screen header={header}>
        <ScrollBody>
          {notice}
          <EmptyState icon={CameraOff} {...REASONS[reason]}>
            <Button label="Use gallery" icon={Images} onPress={onGallery} />
            {reason === 'denied' && (
              <Button
                label="Open settings"
                variant="link"
                onPress={onOpenSettings}
              />
            )}
          </EmptyState>
        </ScrollBody>
      </Screen>
    </View>
  );
}
