import { ScrollView, View } from 'react-native';
import { Text } from '../base/Text';
import { Button } from '../controls/Button';
import { Overlay, type OverlayProps } from './Overlay';

interface Props extends OverlayProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => unknown;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  onConfirm,
  children,
  ...overlay
}: Props) {
  return (
    <Overlay {...overlay} className="justify-center px-6 pb-12">
      <View className="w-full max-w-dialog shrink rounded-3xl bg-surface">
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
        >
          <View className="gap-2.5 p-6">
            <Text role="heading" variant="headline">
              {overlay.title}
            </Text>
            <Text className="pb-2.5">{message}</Text>
            {children}
            <Button
              label={confirmLabel}
              variant={destructive ? 'danger' : 'primary'}
              onPress={onConfirm}
            />
            <Button
              label={cancelLabel}
              variant="outline"
              onPress={overlay.onClose}
            />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
