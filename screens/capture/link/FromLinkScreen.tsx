import Link from 'lucide-react-native/icons/link';
import X from 'lucide-react-native/icons/x';
import { IconButton } from '../../../components/controls/IconButton';
import { OnlineButton } from '../../../components/controls/OnlineButton';
import { TextField } from '../../../components/fields/TextField';
import { Card } from '../../../components/layout/Card';
import { BackHeader } from '../../../components/layout/Headers';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { useLinkImport } from '../../../hooks/capture/useLinkImport';
import { type ScreenProps, useStack } from '../../../navigation/types';
import { AiProgressView } from '../AiProgressView';
import { FreeToLeave } from '../FreeToLeave';
import { AlreadySaved } from './AlreadySaved';
import { LinkFailure } from './LinkFailure';
import { LinkIntro } from './LinkIntro';

export function FromLinkScreen({ route }: ScreenProps<'FromLink'>) {
  // A link that is shared while this screen is open starts it afresh.
  return <LinkForm key={route.params?.url} {...route.params} />;
}

function LinkForm(opened: { url?: string; jobId?: string }) {
  const stack = useStack();
  const link = useLinkImport(opened, draft =>
    stack.replace('Editor', { draft }),
  );
  const { job, text, duplicateOf } = link;
  const pending = job?.state === 'pending';

  const importButton = (
    <OnlineButton label="Import recipe" onPress={link.submit} />
  );
  return (
    <Screen
      header={<BackHeader title="From link" />}
      footer={!pending && !duplicateOf && importButton}
    >
      <ScrollBody>
        <TextField
          label="Link to the recipe"
          placeholder="https://"
          icon={Link}
          value={text}
          error={link.problem}
          readOnly={pending}
          autoFocus={!text}
          inputMode="url"
          enterKeyHint="go"
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={link.change}
          onSubmitEditing={link.submit}
          trailing={
            text !== '' &&
            !pending && (
              <IconButton
                icon={X}
                label="Clear"
                tone="muted"
                onPress={() => link.change('')}
              />
            )
          }
        />
        {!job && <LinkIntro />}
        {pending && (
          <>
            <Card>
              <AiProgressView
                label="Reading the page…"
                progress={job.progress}
                onCancel={link.cancel}
              />
            </Card>
            {job.progress && <FreeToLeave />}
          </>
        )}
        {job?.state === 'failed' && <LinkFailure job={job} />}
        {duplicateOf && (
          <AlreadySaved recipeId={duplicateOf} onAddAnother={link.addAnother} />
        )}
      </ScrollBody>
    </Screen>
  );
}
