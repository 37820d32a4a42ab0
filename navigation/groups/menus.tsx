import { EditMenuScreen } from '../../screens/menus/EditMenuScreen';
import { MealScreen } from '../../screens/menus/MealScreen';
import { NewMenuScreen } from '../../screens/menus/NewMenuScreen';
import { PickRecipeScreen } from '../../screens/menus/PickRecipeScreen';
import { PlanScreen } from '../../screens/menus/PlanScreen';
import { ShoppingScreen } from '../../screens/menus/ShoppingScreen';
import { Stack } from '../stack';

export const menusScreens = (
  <Stack.Group>
    <Stack.Screen name="NewMenu" component={NewMenuScreen} />
    <Stack.Screen name="EditMenu" component={EditMenuScreen} />
    <Stack.Screen name="Plan" component={PlanScreen} />
    <Stack.Screen name="Meal" component={MealScreen} />
    <Stack.Screen name="PickRecipe" component={PickRecipeScreen} />
    <Stack.Screen name="Shopping" component={ShoppingScreen} />
  </Stack.Group>
);
