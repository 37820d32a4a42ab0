import { useMemo } from 'react';
import type { Menu } from '../../shared/schemas/menu';
import { needsOf } from '../../shared/shopping/needs';
import { shoppingList } from '../../shared/shopping/shoppingList';
import { useProfile } from '../profile/useProfile';

export function useShoppingList({ items, people, shoppingEdits }: Menu) {
  const { unitSystem } = useProfile();
  // Merging is the slow half, and a tick doesn't change its result.
  const needs = useMemo(
    () => needsOf(items, people, unitSystem),
    [items, people, unitSystem],
  );
  return useMemo(
    () => shoppingList(needs, shoppingEdits),
    [needs, shoppingEdits],
  );
}
