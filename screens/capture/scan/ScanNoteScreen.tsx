import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { BackHeader } from '../../../components/layout/Headers';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Banner } from '../../../components/states/Banner';
import { useAccount } from '../../../contexts/AccountContext';
import { useAiJob } from '../../../hooks/capture/useAiJob';
import { useOnline } from '../../../hooks/sync/useOnline';
import type { ScreenProps } from '../../../navigation/types';
import { blankNote } from '../../../services/ai/scan';
import { newId } from '../../../services/newId';
import { AiProgressView } from '../AiProgressView';
import { CameraView } from '../camera/CameraView';
import { FreeToLeave } from '../FreeToLeave';
import { NotePreview } from './NotePreview';

export function ScanNoteScreen({ navigation, route }: ScreenProps<'ScanNote'>) {
  const { photos } = useAccount();
  const online = useOnline();
  const [id, setId] = useState(route.params?.jobId ?? newId);
  const { job, start, remove } = useAiJob('scan', { id, onDone: openEditor });

  function openEditor(params: ScreenProps<'Editor'>['route']['params']) {
    navigation.replace('Editor', params);
    remove();
  }

  if (!job) {
    return (
      <CameraView
        title="Scan note"
        hint="Lay the note flat and fill the frame"
        notice={
          !online && (
            <Banner
              hue="info"
              icon={WifiOff}
              title="Needs connection"
              message="Take the photo now, and it is read once you’re online."
            />
          )
        }
        onPhoto={async uri => start({ photo: await photos.keep(uri) })}
        onClose={() => navigation.goBack()}
      />
    );
  }

  const typeItIn = (
    <Button
      label="Type it in"
      variant="link"
      onPress={() => openEditor({ draft: blankNote(job.input.photo) })}
    />
  );
  return (
    <Screen header={<BackHeader title="Scan note" />}>
      <ScrollBody>
        <NotePreview photo={job.input.photo} readTo={job.progress?.fraction} />
        {job.state === 'failed' ? (
          <View className="gap-3">
            <Banner title="Couldn’t send the photo" message={job.error} />
            <Button label="Try again" onPress={() => start(job.input)} />
            <View className="flex-row flex-wrap justify-center gap-x-8">
              {typeItIn}
              <Button label="Discard photo" variant="link" onPress={remove} />
            </View>
          </View>
        ) : (
          <>
            <Card>
              <AiProgressView
                label="Reading handwriting…"
                progress={job.progress}
                onCancel={remove}
              />
            </Card>
            <FreeToLeave>
              <Button
                label="Scan another"
                variant="link"
                onPress={() => setId(newId())}
              />
              {typeItIn}
            </FreeToLeave>
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
