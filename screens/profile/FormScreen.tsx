import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { BackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { DiscardGuard } from '../../components/overlays/DiscardGuard';
import { useToast } from '../../components/overlays/Toast';
import { ErrorBanner } from '../../components/states/ErrorBanner';
import { useStack } from '../../navigation/types';

interface Props {
  title: string;
  edited: boolean;
  saving: Pick<UseMutationResult, 'isPending' | 'isSuccess' | 'error'>;
  savedMessage: string;
  onSave: () => unknown;
  children: ReactNode;
}

/** A settings form: it asks before discarding, and goes back once saved. */
export function FormScreen({
  title,
  edited,
  saving,
  savedMessage,
  onSave,
  children,
}: Props) {
  const stack = useStack();
  const toast = useToast();
  const saved = saving.isSuccess;

  useEffect(() => {
    if (!saved) return;
    stack.goBack();
    toast(savedMessage);
  }, [saved, savedMessage, stack, toast]);

  return (
    <Screen
      header={<BackHeader title={title} />}
      footer={
        <>
          <ErrorBanner error={saving.error} />
          <Button
            label="Save"
            busyLabel="Saving…"
            busy={saving.isPending}
            onPress={onSave}
          />
        </>
      }
    >
      <ScrollBody>{children}</ScrollBody>
      <DiscardGuard active={edited && !saved} />
    </Screen>
  );
}
