import BookX from 'lucide-react-native/icons/book-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { BackHeader } from '../../../components/layout/Headers';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Banner } from '../../../components/states/Banner';
import { EmptyState } from '../../../components/states/EmptyState';
import { useFriendRecipe } from '../../../hooks/friends/useFriendRecipe';
import { useReactions } from '../../../hooks/friends/useReactions';
import { useOnline } from '../../../hooks/sync/useOnline';
import type { Recipe } from '../../../shared/schemas/recipe';
import { CookRow } from '../../friends/CookRow';
import { NotLoaded } from '../../friends/NotLoaded';
import { timeAgo } from '../../friends/timeAgo';
import { RecipePage } from './RecipePage';
import { SaveCopyButton } from './SaveCopyButton';

const OFFLINE_NOTICE = (
  <Banner
    hue="info"
    icon={WifiOff}
    title="Needs connection"
    message="You can keep reading. Rating, commenting and saving a copy need you online."
  />
);

export function FriendRecipe({ id }: { id: string }) {
  const { data: recipe, error } = useFriendRecipe(id);
  if (recipe) return <SharedRecipe recipe={recipe} />;

  return (
    <Screen header={<BackHeader />}>
      <ScrollBody>
        {recipe === null ? (
          <EmptyState
            icon={BookX}
            title="This recipe isn’t available"
            message="It was deleted or made private."
          />
        ) : (
          <NotLoaded error={error} />
        )}
      </ScrollBody>
    </Screen>
  );
}

function SharedRecipe({ recipe }: { recipe: Recipe }) {
  const { id, owner, createdAt } = recipe;
  const online = useOnline();
  const { shown, rate, setFavorite } = useReactions(recipe);
  const [chosenServings, setServings] = useState<number>();

  return (
    <RecipePage
      recipe={shown}
      servings={chosenServings ?? recipe.servings}
      notices={!online && OFFLINE_NOTICE}
      byline={
        owner && <CookRow cook={owner} detail={`Added ${timeAgo(createdAt)}`} />
      }
      footer={owner && <SaveCopyButton originId={id} />}
      onScale={setServings}
      onFavorite={setFavorite}
      onRate={rate}
    />
  );
}
