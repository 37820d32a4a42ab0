import Flashlight from 'lucide-react-native/icons/flashlight';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef, useState } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../../components/base/Text';
import { useDevice } from '../../../contexts/DeviceContext';
import type { Shutter } from '../../../services/device/Device';
import { CameraButton, ShutterButton } from './CameraButton';

export interface CameraPageProps {
  title: string;
  /** A banner. */
  notice?: ReactNode;
  onGallery: () => unknown;
  onClose: () => unknown;
}

interface Props extends CameraPageProps {
  hint?: string;
  allowed: boolean;
  active: boolean;
  onShutter: (shutter: Shutter) => unknown;
}

const CORNERS = [
  'left-0 top-0 rounded-tl-2xl border-l-[3px] border-t-[3px]',
  'right-0 top-0 rounded-tr-2xl border-r-[3px] border-t-[3px]',
  'bottom-0 left-0 rounded-bl-2xl border-b-[3px] border-l-[3px]',
  'bottom-0 right-0 rounded-br-2xl border-b-[3px] border-r-[3px]',
];

export function LiveCamera({
  title,
  hint,
  notice,
  allowed,
  active,
  onShutter,
  onGallery,
  onClose,
}: Props) {
  const { Viewfinder } = useDevice().camera;
  const { top, bottom } = useSafeAreaInsets();
  const shutter = useRef<Shutter>(null);
  const [torch, setTorch] = useState(false);

  return (
    <View className="flex-1 bg-camera">
      {active && <StatusBar barStyle="light-content" />}
      {allowed && <Viewfinder ref={shutter} active={active} torch={torch} />}

      <View
        className="flex-row items-center bg-camera-glass pb-1 pl-2 pr-14"
        style={{ paddingTop: top + 4 }}
      >
        <CameraButton icon={X} label="Close" onPress={onClose} />
        <Text
          role="heading"
          variant="heading"
          tone="on-camera"
          className="flex-1 text-center"
        >
          {title}
        </Text>
      </View>

      <View className="m-gutter flex-1 p-3">
        {CORNERS.map(corner => (
          <View
            key={corner}
            className={`absolute h-9 w-9 border-on-camera ${corner}`}
          />
        ))}
        {notice}
      </View>

      <View
        className="items-center gap-4 bg-camera-glass px-gutter pt-4"
        style={{ paddingBottom: bottom + 20 }}
      >
        {hint ? (
          <Text variant="smallLabel" tone="on-camera" className="text-center">
            {hint}
          </Text>
        ) : null}
        <View className="w-full max-w-dialog flex-row items-center justify-around">
          <CameraButton icon={Images} label="Use gallery" onPress={onGallery} />
          <ShutterButton
            disabled={!allowed}
            onPress={() => shutter.current && onShutter(shutter.current)}
          />
          <CameraButton
            icon={Flashlight}
            label="Light"
            on={torch}
            disabled={!allowed}
            onPress={() => setTorch(!torch)}
          />
        </View>
      </View>
    </View>
  );
}
