import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../controls/Button';
import { ConfirmDialog } from './ConfirmDialog';

interface Props {
  active: boolean;
  title?: string;
  message?: string;
  confirmLabel?: string;
  cancelLabel?: string;
  onDiscard?: () => unknown;
  /** Given, the dialog also offers "Finish later". It resolves to whether the work is safe to leave. */
  onKeep?: () => Promise<boolean>;
}

/** While active, asks before the screen is left by any way: a button, a swipe or Android's back. */
export function DiscardGuard({
  active,
  title = 'Discard your changes?',
  message = 'They haven’t been saved.',
  confirmLabel = 'Discard',
  cancelLabel = 'Keep editing',
  onDiscard,
  onKeep,
}: Props) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(active, ({ data }) => setLeaving(data.action));

  async function discard() {
    await onDiscard?.();
    setLeaving(null);
    if (leaving) navigation.dispatch(leaving);
  }

  async function keep() {
    const isKept = await onKeep?.();
    setLeaving(null);
    if (isKept && leaving) navigation.dispatch(leaving);
  }

  return (
    <ConfirmDialog
      destructive
      title={title}
      message={message}
      confirmLabel={confirmLabel}
      cancelLabel={cancelLabel}
      visible={leaving !== null}
      onClose={() => setLeaving(null)}
      onConfirm={discard}
    >
      {onKeep && (
        <Button label="Finish later" variant="tinted" onPress={keep} />
      )}
    </ConfirmDialog>
  );
}
