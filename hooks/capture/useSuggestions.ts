import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import { SUGGESTIONS } from '../../services/ai/suggest';
import { ideaSuits } from '../../shared/diet/suitsDiet';
import type { Idea } from '../../shared/schemas/ai';
import { useProfile } from '../profile/useProfile';
import { useOnline } from '../sync/useOnline';
import { useShelfRecord } from '../useShelf';
import { useAiJob } from './useAiJob';

/** The kept suggestions that still suit the diet. Only the first ones are fetched without being asked for. */
export function useSuggestions() {
  const { aiJobs } = useAccount();
  const profile = useProfile();
  const { data: kept } = useShelfRecord<Idea[]>(
    SUGGESTIONS.shelf,
    SUGGESTIONS.id,
  );
  const { job, start, remove } = useAiJob('suggest', {
    onDone() {
      remove();
      // Recipes written for the old suggestions go with them.
      for (const { id, kind } of aiJobs.all.get()) {
        if (kind === 'suggestedRecipe') void aiJobs.remove(id);
      }
    },
  });

  const asked = useRef(job?.state === 'pending');
  const wanted = useOnline() && kept === null;
  const askOnce = useEffectEvent(() => {
    if (!asked.current) void start(null);
    asked.current = true;
  });
  useEffect(() => {
    if (wanted) askOnce();
  }, [wanted]);

  const ideas = useMemo(
    () => kept?.filter(idea => ideaSuits(idea, profile)) ?? [],
    [kept, profile],
  );
  return { ideas, job, renew: () => start(null), cancel: remove };
}
