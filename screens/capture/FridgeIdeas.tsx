import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/base/Text';
import { IconButton } from '../../components/controls/IconButton';
import { OnlineButton } from '../../components/controls/OnlineButton';
import { Card } from '../../components/layout/Card';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { Banner } from '../../components/states/Banner';
import { useAiJob } from '../../hooks/capture/useAiJob';
import { useFridge } from '../../hooks/capture/useFridge';
import type { Draft } from '../../shared/schemas/recipe';
import { AiProgressView } from './AiProgressView';

interface Props {
  /** The idea that the Editor opened with. */
  draft: Draft;
  edited: boolean;
  onShow: (idea: Draft) => void;
}

/** At the top of the Editor: pages through the fridge's ideas, and asks for another. */
export function FridgeIdeas({ draft, edited, onShow }: Props) {
  const { fridge } = useFridge();
  const [shown, setShown] = useState(draft);
  const [offered, setOffered] = useState<Draft | null>(null);
  const { job, start, remove } = useAiJob('fridge', {
    onDone(result) {
      remove();
      offer(result.draft);
    },
  });

  function show(idea: Draft) {
    setOffered(null);
    setShown(idea);
    onShow(idea);
  }
  function offer(idea: Draft) {
    if (edited) setOffered(idea);
    else show(idea);
  }

  if (!fridge) return null;
  return (
    <Card className="gap-3">
      {job?.state === 'pending' ? (
        <AiProgressView
          label="Inventing another…"
          progress={job.progress}
          onCancel={remove}
        />
      ) : (
        <View className="-my-2 -ml-3 -mr-2 flex-row flex-wrap items-center justify-between gap-y-1">
          <Pager ideas={fridge.ideas} shown={shown} onTurn={offer} />
          <OnlineButton
            compact
            variant="tinted"
            icon={RefreshCw}
            label="Try another"
            className="ml-1 grow"
            onPress={() => start(fridge.leftovers)}
          />
        </View>
      )}
      {job?.error ? <Banner title={job.error} /> : null}
      <ConfirmDialog
        destructive
        visible={offered !== null}
        title="Discard your changes?"
        message="The other idea replaces what you changed in this one."
        confirmLabel="Show the other idea"
        cancelLabel="Keep editing"
        onConfirm={() => offered && show(offered)}
        onClose={() => setOffered(null)}
      />
    </Card>
  );
}

interface PagerProps {
  ideas: Draft[];
  shown: Draft;
  onTurn: (idea: Draft) => void;
}

function Pager({ ideas, shown, onTurn }: PagerProps) {
  const index = ideas.findIndex(({ title }) => title === shown.title);
  const turnTo = (idea?: Draft) => ({
    disabled: !idea,
    onPress: () => idea && onTurn(idea),
  });
  return (
    <View className="max-w-full grow flex-row items-center justify-between">
      <IconButton
        icon={ChevronLeft}
        label="Previous idea"
        {...turnTo(ideas[index - 1])}
      />
      <Text
        variant="smallLabel"
        aria-live="polite"
        className="shrink text-center"
      >
        {index < 0 ? 'Earlier idea' : `Idea ${index + 1} of ${ideas.length}`}
      </Text>
      <IconButton
        icon={ChevronRight}
        label="Next idea"
        {...turnTo(ideas[index + 1])}
      />
    </View>
  );
}
