import { clsx } from 'clsx';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TopLayer } from './TopLayer';

export interface OverlayProps {
  title: string;
  visible: boolean;
  /** Asked for by the scrim and by Android's back button. */
  onClose: () => void;
  /** Called on iOS once the overlay has left the screen. */
  onDismiss?: () => void;
  children?: ReactNode;
}

type Props = OverlayProps & { className: string };

/** The dimmed layer under a sheet or a dialog. Most are never opened, and cost nothing until then. */
export function Overlay(props: Props) {
  const [wasOpened, setOpened] = useState(props.visible);
  if (props.visible && !wasOpened) setOpened(true);
  return wasOpened && <DimmedModal {...props} />;
}

function DimmedModal({
  title,
  visible,
  onClose,
  onDismiss,
  className,
  children,
}: Props) {
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      visible={visible}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      {/* On Android a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView>
        <Scrim onPress={onClose} />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={{ flex: 1, paddingTop: top + 24 }}
        >
          <View
            pointerEvents="box-none"
            onAccessibilityEscape={onClose}
            className={clsx('flex-1 items-center', className)}
          >
            {children}
          </View>
        </KeyboardAvoidingView>
        {visible && <TopLayer />}
      </GestureHandlerRootView>
    </Modal>
  );
}

function Scrim({ onPress }: { onPress: () => void }) {
  // The overlay can't avoid a keyboard that was up before it. Its own fields take the focus after this.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      className="absolute inset-0 bg-scrim outline-none"
      onPress={onPress}
    />
  );
}
