import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog } from './ConfirmDialog';

interface Props {
  active: boolean;
  title?: string;
  message?: string;
  onDiscard?: () => unknown;
}

/** While active, asks before the screen is left by any way: a button, a swipe or Android's back. */
export function DiscardGuard({
  active,
  title = 'Discard your changes?',
  message = 'They haven’t been saved.',
  onDiscard,
}: Props) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(active, ({ data }) => setLeaving(data.action));

  async function discard() {
    await onDiscard?.();
    setLeaving(null);
    if (leaving) navigation.dispatch(leaving);
  }

  return (
    <ConfirmDialog
      destructive
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      visible={leaving !== null}
      onClose={() => setLeaving(null)}
      onConfirm={discard}
    />
  );
}
