import ChefHat from 'lucide-react-native/icons/chef-hat';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import { memo, useCallback, useState } from 'react';
import { Badge } from '../../../components/base/Badge';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { Card } from '../../../components/layout/Card';
import { useToastOnError } from '../../../components/overlays/Toast';
import { VisibilitySwitch } from '../../../components/recipe/VisibilitySwitch';
import { useCategories } from '../../../hooks/categories/useCategories';
import { useShareRecipe } from '../../../hooks/cook/useShareRecipe';
import { useSetFavorite } from '../../../hooks/recipes/useSetFavorite';
import { useSetRating } from '../../../hooks/recipes/useSetRating';
import { useSetVisibility } from '../../../hooks/recipes/useSetVisibility';
import { useStack } from '../../../navigation/types';
import type { Recipe } from '../../../shared/schemas/recipe';
import { RunningTimers } from '../../cook/RunningTimers';
import { LostVersions } from '../../sync/LostVersions';
import { DeleteButton } from './DeleteButton';
import { RecipePage } from './RecipePage';

const VISIBILITY_BADGES = {
  private: <Badge icon={Lock} label="Private" />,
  public: <Badge icon={UsersRound} label="Public" hue="success" />,
};

export const OwnRecipe = memo(function OwnRecipe({
  recipe,
}: {
  recipe: Recipe;
}) {
  const { id } = recipe;
  const stack = useStack();
  const setFavorite = useSetFavorite();
  const { mutate: setRating } = useSetRating();
  const share = useShareRecipe();
  const toastOnError = useToastOnError();
  const [chosenServings, setServings] = useState<number>();
  const servings = chosenServings ?? recipe.servings;
  const filedUnder = useCategories()
    .data?.filter(category => recipe.categoryIds.includes(category.id))
    .map(category => category.name);
  const rate = useCallback(
    (stars: number | null) => setRating({ id, stars }, toastOnError),
    [id, setRating, toastOnError],
  );

  return (
    <RecipePage
      recipe={recipe}
      servings={servings}
      overline={filedUnder?.join(' · ')}
      badges={VISIBILITY_BADGES[recipe.visibility]}
      notices={
        <>
          <RunningTimers />
          <LostVersions recipe={recipe} />
        </>
      }
      onScale={setServings}
      onFavorite={favorite =>
        setFavorite.mutate({ id, favorite }, toastOnError)
      }
      onRate={rate}
      headerActions={
        <>
          <IconButton
            icon={Share2}
            label="Share"
            onPress={() => share(recipe, servings)}
          />
          <IconButton
            icon={Pencil}
            label="Edit"
            onPress={() => stack.navigate('Editor', { recipeId: id })}
          />
          <DeleteButton recipe={recipe} />
        </>
      }
      footer={
        recipe.steps.length > 0 && (
          <Button
            label="Start cooking"
            icon={ChefHat}
            onPress={() =>
              stack.navigate('CookMode', { recipeId: id, servings })
            }
          />
        )
      }
    >
      <VisibilityCard id={id} visibility={recipe.visibility} />
    </RecipePage>
  );
});

const VisibilityCard = memo(function VisibilityCard({
  id,
  visibility,
}: Pick<Recipe, 'id' | 'visibility'>) {
  const setVisibility = useSetVisibility();
  const toastOnError = useToastOnError();
  return (
    <Card>
      <VisibilitySwitch
        value={visibility}
        onChange={chosen =>
          setVisibility.mutate({ id, visibility: chosen }, toastOnError)
        }
      />
    </Card>
  );
});
