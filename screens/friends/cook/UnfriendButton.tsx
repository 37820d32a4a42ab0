import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { useState } from 'react';
import { IconButton } from '../../../components/controls/IconButton';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { useChangeFriendship } from '../../../hooks/friends/useChangeFriendship';
import type { Friendship } from '../../../shared/schemas/friends';

export function UnfriendButton({
  friendship: { id, cook },
}: {
  friendship: Friendship;
}) {
  const { mutate: change, isPending } = useChangeFriendship();
  const [asking, setAsking] = useState(false);

  function unfriend() {
    setAsking(false);
    change({ step: 'end', id });
  }

  return (
    <>
      <IconButton
        icon={UserRoundMinus}
        label="Unfriend"
        disabled={isPending}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        destructive
        title={`Unfriend ${cook.displayName}?`}
        message="You’ll no longer see each other’s recipes. Copies that either of you saved stay."
        confirmLabel="Unfriend"
        visible={asking}
        onClose={() => setAsking(false)}
        onConfirm={unfriend}
      />
    </>
  );
}
