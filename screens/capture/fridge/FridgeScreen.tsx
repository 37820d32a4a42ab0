import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Keyboard } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { OnlineButton } from '../../../components/controls/OnlineButton';
import { BackHeader } from '../../../components/layout/Headers';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Banner } from '../../../components/states/Banner';
import { useAiJob } from '../../../hooks/capture/useAiJob';
import { useFridge } from '../../../hooks/capture/useFridge';
import { useLeftoversForm } from '../../../hooks/capture/useLeftoversForm';
import { useStack } from '../../../navigation/types';
import type { Fridge } from '../../../services/ai/fridge';
import type { Draft } from '../../../shared/schemas/recipe';
import { AiProgressView } from '../AiProgressView';
import { EarlierIdeas } from './EarlierIdeas';
import { LeftoversFields } from './LeftoversFields';
import { OwnMatches } from './OwnMatches';

export function FridgeScreen() {
  const { fridge, isPending } = useFridge();
  return isPending ? null : <FridgeForm last={fridge} />;
}

function FridgeForm({ last }: { last?: Fridge | null }) {
  const stack = useStack();
  const open = (draft: Draft) =>
    stack.navigate('Editor', { draft, fridge: true });
  const { job, start, remove } = useAiJob('fridge', {
    forgetOnLeaving: true,
    onDone({ draft }) {
      remove();
      open(draft);
    },
  });
  const form = useLeftoversForm(job?.input ?? last?.leftovers);

  function generate() {
    const leftovers = form.validate();
    if (!leftovers) return;
    Keyboard.dismiss();
    return start(leftovers);
  }

  const footer =
    job?.state === 'pending' ? (
      <AiProgressView
        label="Inventing a recipe…"
        progress={job.progress}
        onCancel={remove}
      />
    ) : (
      <>
        {job?.error ? <Banner title={job.error} /> : null}
        <OnlineButton
          label="Generate recipe"
          icon={Sparkles}
          onPress={generate}
        />
      </>
    );

  const header = (
    <BackHeader title="From my fridge">
      {form.foods.length > 1 && (
        <IconButton icon={RotateCcw} label="Start over" onPress={form.clear} />
      )}
    </BackHeader>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollBody>
        <LeftoversFields form={form} />
        <OwnMatches foods={form.entry.chips} />
        <EarlierIdeas ideas={last?.ideas ?? []} onOpen={open} />
      </ScrollBody>
    </Screen>
  );
}
