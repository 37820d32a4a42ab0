import { memo } from 'react';
import { RecipePicture } from '../../components/pictures/RecipePicture';
import { useSourceRecipe } from '../../hooks/menus/useSourceRecipe';
import type { MenuItem } from '../../shared/schemas/menu';

/** A meal borrows its recipe's photo, for as long as the cook keeps that recipe. */
export const MealPicture = memo(function MealPicture({
  item,
  size,
}: {
  item: MenuItem;
  size: number;
}) {
  const photoUrl = useSourceRecipe(item)?.photoUrl ?? null;
  return <RecipePicture recipe={{ title: item.title, photoUrl }} size={size} />;
});
