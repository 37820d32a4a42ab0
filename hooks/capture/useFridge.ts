import { useMemo } from 'react';
import { FRIDGE, type Fridge } from '../../services/ai/fridge';
import { recipeSuits } from '../../shared/diet/suitsDiet';
import { useProfile } from '../profile/useProfile';
import { useShelfRecord } from '../useShelf';

/** The last leftovers, with those of their ideas that still suit the diet. */
export function useFridge() {
  const profile = useProfile();
  const { data, isPending } = useShelfRecord<Fridge>(FRIDGE.shelf, FRIDGE.id);
  const fridge = useMemo(
    () =>
      data && {
        ...data,
        ideas: data.ideas.filter(idea => recipeSuits(idea, profile)),
      },
    [data, profile],
  );
  return { fridge, isPending };
}
