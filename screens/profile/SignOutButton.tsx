import LogOut from 'lucide-react-native/icons/log-out';
import pluralize from 'pluralize';
import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useToastOnError } from '../../components/overlays/Toast';
import { useSignOut } from '../../hooks/auth/useSignOut';
import { useMenus } from '../../hooks/menus/useMenus';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { useShelf } from '../../hooks/useShelf';
import { DRAFTS_SHELF } from '../../services/editor/keptDraft';

export function SignOutButton() {
  const { mutate, isPending } = useSignOut();
  const toastOnError = useToastOnError();
  const signOut = () => mutate(undefined, toastOnError);
  const [warning, setWarning] = useState(false);

  const { unsent } = useSyncStatus();
  const drafts = useShelf(DRAFTS_SHELF).data?.length;
  const menus = useMenus().data?.filter(menu => !menu.saved).length;
  const atRisk = [
    unsent && pluralize('unsent change', unsent, true),
    drafts && pluralize('unsaved draft', drafts, true),
    menus && pluralize('unsaved menu', menus, true),
  ].filter(Boolean);

  return (
    <>
      <Button
        label="Sign out"
        icon={LogOut}
        variant="outline"
        busy={isPending}
        onPress={atRisk.length > 0 ? () => setWarning(true) : signOut}
      />
      <ConfirmDialog
        destructive
        title="Not everything is saved"
        message={`This phone has ${atRisk.join(' and ')}. Signing out wipes the phone’s copy.`}
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        visible={warning && atRisk.length > 0}
        onClose={() => setWarning(false)}
        onConfirm={signOut}
      />
    </>
  );
}
