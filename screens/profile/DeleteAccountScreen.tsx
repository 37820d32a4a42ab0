import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { TextField } from '../../components/fields/TextField';
import { RowsCard } from '../../components/layout/Card';
import { BackHeader } from '../../components/layout/Headers';
import { LinkRow } from '../../components/layout/LinkRow';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Banner } from '../../components/states/Banner';
import { ErrorBanner } from '../../components/states/ErrorBanner';
import { useDeleteAccount } from '../../hooks/auth/useDeleteAccount';
import { useStack } from '../../navigation/types';

const CONFIRMATION = 'DELETE';

export function DeleteAccountScreen() {
  const stack = useStack();
  const deleteAccount = useDeleteAccount();
  const [typed, setTyped] = useState('');

  return (
    <Screen
      header={<BackHeader title="Delete account" />}
      footer={
        <>
          <ErrorBanner error={deleteAccount.error} />
          <Button
            label="Delete my account and data"
            variant="danger"
            busyLabel="Deleting…"
            busy={deleteAccount.isPending}
            disabled={typed.trim() !== CONFIRMATION}
            onPress={() => deleteAccount.mutate()}
          />
        </>
      }
    >
      <ScrollBody>
        <Banner
          hue="warning"
          title="This can’t be undone"
          message="Your recipes, photos, menus, ratings, comments and friendships are erased from the server and from this phone. Copies that friends saved stay theirs."
        />
        <RowsCard>
          <LinkRow
            icon={Upload}
            title="Export everything first"
            detail="A zip of your recipes, photos and menus"
            onPress={() => stack.navigate('Export')}
          />
        </RowsCard>
        <TextField
          label={`Type ${CONFIRMATION} to confirm`}
          autoCapitalize="characters"
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
        />
      </ScrollBody>
    </Screen>
  );
}
