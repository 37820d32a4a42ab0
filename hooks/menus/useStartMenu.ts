import { useMutation } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import type { MenuDetails } from '../../shared/schemas/menu';

interface Start {
  details: MenuDetails;
  /** Otherwise the grid stays empty, for the cook to fill. */
  withAi: boolean;
}

/** Resolves to the id of a new, unsaved menu. */
export function useStartMenu() {
  const { menuBook, planner } = useAccount();
  return useMutation({
    mutationFn: async ({ details, withAi }: Start) => {
      const menuId = await menuBook.start(details);
      if (withAi) await planner.set(menuId, [{ kind: 'plan' }]);
      return menuId;
    },
  });
}
