import { useFocusEffect } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCallback, useRef } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/base/Icon';
import { Text } from '../../components/base/Text';
import { Card, TouchableCard } from '../../components/layout/Card';
import { RecipePicture } from '../../components/pictures/RecipePicture';
import { useAiJob } from '../../hooks/capture/useAiJob';
import { useProfile } from '../../hooks/profile/useProfile';
import { useOnline } from '../../hooks/sync/useOnline';
import { useStack } from '../../navigation/types';
import { recipeSuits } from '../../shared/diet/suitsDiet';
import type { Idea } from '../../shared/schemas/ai';
import { DEFAULT_SERVINGS, type Draft } from '../../shared/schemas/recipe';
import { AiProgressView } from './AiProgressView';

const CARD = 'w-[272px] gap-3';

/** The model writes an idea's recipe on the first tap, and the phone keeps it. */
export function SuggestionCard({ idea: { title, reason } }: { idea: Idea }) {
  const stack = useStack();
  const online = useOnline();
  const profile = useProfile();
  const open = (draft: Draft) => stack.navigate('Editor', { draft });

  // A cook who went elsewhere meanwhile isn't thrown into the Editor on coming back.
  const waitedFor = useRef(false);
  useFocusEffect(useCallback(() => () => void (waitedFor.current = false), []));
  const { job, start, remove } = useAiJob('suggestedRecipe', {
    id: `suggested ${title}`,
    onDone: draft => waitedFor.current && open(draft),
  });

  function write() {
    waitedFor.current = true;
    return start({ title, servings: DEFAULT_SERVINGS });
  }

  const about = (
    <>
      <View className="flex-row flex-wrap items-center gap-3">
        <RecipePicture recipe={{ title, photoUrl: null }} size={52} />
        <Text
          variant="cardTitle"
          numberOfLines={4}
          className="shrink grow basis-[8rem]"
        >
          {title}
        </Text>
      </View>
      <Text
        variant="small"
        tone={job?.error ? 'danger' : 'muted'}
        className="grow"
      >
        {job?.error ?? reason}
      </Text>
    </>
  );
  if (job?.state === 'pending') {
    return (
      <Card className={CARD}>
        {about}
        <AiProgressView
          label="Getting the recipe…"
          progress={job.progress && { ...job.progress, title: undefined }}
          onCancel={remove}
        />
      </Card>
    );
  }

  // A recipe from before the diet changed is written again.
  const draft = job?.result && recipeSuits(job.result, profile) && job.result;
  const unwritten = online ? 'Get the recipe' : 'Needs connection';
  return (
    <TouchableCard
      className={CARD}
      disabled={!draft && !online}
      onPress={draft ? () => open(draft) : write}
    >
      {about}
      <View className="flex-row items-center gap-1">
        <Text variant="smallLabel" tone="accent" className="shrink">
          {draft ? 'Open recipe' : unwritten}
        </Text>
        <Icon glyph={ChevronRight} size={16} tone="accent" />
      </View>
    </TouchableCard>
  );
}
