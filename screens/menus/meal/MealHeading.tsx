import UsersRound from 'lucide-react-native/icons/users-round';
import { View } from 'react-native';
import { Badge } from '../../../components/base/Badge';
import { Text } from '../../../components/base/Text';
import { RecipeCover } from '../../../components/pictures/RecipePicture';
import { RecipeFacts } from '../../../components/recipe/RecipeFacts';
import { useSourceRecipe } from '../../../hooks/menus/useSourceRecipe';
import type { MenuItem } from '../../../shared/schemas/menu';

export function MealHeading({
  item,
  people,
}: {
  item: MenuItem;
  people: number;
}) {
  const { title, recipe } = item;
  const photoUrl = useSourceRecipe(item)?.photoUrl ?? null;
  const serves = <Badge icon={UsersRound} label={`Serves ${people}`} />;

  return (
    <>
      <RecipeCover recipe={{ title, photoUrl }} />
      <View className="gap-3.5">
        <Text role="heading" variant="title" selectable>
          {title}
        </Text>
        {recipe ? <RecipeFacts recipe={recipe}>{serves}</RecipeFacts> : serves}
      </View>
    </>
  );
}
