import { CategoriesScreen } from '../../screens/categories/CategoriesScreen';
import { RecipeScreen } from '../../screens/recipes/RecipeScreen';
import { Stack } from '../stack';

export const recipesScreens = (
  <Stack.Group>
    <Stack.Screen name="RecipeDetail" component={RecipeScreen} />
    <Stack.Screen name="Categories" component={CategoriesScreen} />
  </Stack.Group>
);
