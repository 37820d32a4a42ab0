import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { EnterCodeScreen } from '../screens/auth/EnterCodeScreen';
import { RequestCodeScreen } from '../screens/auth/RequestCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { FridgeScreen } from '../screens/capture/fridge/FridgeScreen';
import { FromLinkScreen } from '../screens/capture/link/FromLinkScreen';
import { ScanNoteScreen } from '../screens/capture/scan/ScanNoteScreen';
import { CategoriesScreen } from '../screens/categories/CategoriesScreen';
import { CookModeScreen } from '../screens/cook/CookModeScreen';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { SourceNoteScreen } from '../screens/editor/note/SourceNoteScreen';
import { FriendCollectionScreen } from '../screens/friends/FriendCollectionScreen';
import { FriendListScreen } from '../screens/friends/FriendListScreen';
import { EditMenuScreen } from '../screens/menus/EditMenuScreen';
import { MealScreen } from '../screens/menus/MealScreen';
import { NewMenuScreen } from '../screens/menus/NewMenuScreen';
import { PickRecipeScreen } from '../screens/menus/PickRecipeScreen';
import { PlanScreen } from '../screens/menus/PlanScreen';
import { ShoppingScreen } from '../screens/menus/ShoppingScreen';
import { ChangePasswordScreen } from '../screens/profile/ChangePasswordScreen';
import { DeleteAccountScreen } from '../screens/profile/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen';
import { FoodPreferencesScreen } from '../screens/profile/FoodPreferencesScreen';
import { RecipeScreen } from '../screens/recipes/RecipeScreen';
import { LostVersionScreen } from '../screens/sync/LostVersionScreen';
import { SyncStatusScreen } from '../screens/sync/SyncStatusScreen';
import { ExportScreen } from '../screens/transfer/ExportScreen';
import { ImportScreen } from '../screens/transfer/ImportScreen';
import { Tabs } from './Tabs';
import type { StackParams } from './types';

export const Stack = createNativeStackNavigator<StackParams>();

export const signedOutScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="RequestCode" component={RequestCodeScreen} />
    <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
  </>
);

export const signedInScreens = (
  <>
    <Stack.Screen name="Tabs" component={Tabs} />
    <Stack.Screen name="RecipeDetail" component={RecipeScreen} />
    <Stack.Screen name="Categories" component={CategoriesScreen} />

    <Stack.Screen name="Editor" component={EditorScreen} />
    <Stack.Screen name="SourceNote" component={SourceNoteScreen} />

    <Stack.Screen name="ScanNote" component={ScanNoteScreen} />
    <Stack.Screen name="FromLink" component={FromLinkScreen} />
    <Stack.Screen name="Fridge" component={FridgeScreen} />

    {/* A swipe turns the step, so it must not also leave the screen. */}
    <Stack.Screen
      name="CookMode"
      component={CookModeScreen}
      options={{ gestureEnabled: false }}
    />

    <Stack.Screen name="NewMenu" component={NewMenuScreen} />
    <Stack.Screen name="EditMenu" component={EditMenuScreen} />
    <Stack.Screen name="Plan" component={PlanScreen} />
    <Stack.Screen name="Meal" component={MealScreen} />
    <Stack.Screen name="PickRecipe" component={PickRecipeScreen} />
    <Stack.Screen name="Shopping" component={ShoppingScreen} />

    <Stack.Screen name="FriendList" component={FriendListScreen} />
    <Stack.Screen name="FriendCollection" component={FriendCollectionScreen} />

    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="FoodPreferences" component={FoodPreferencesScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />

    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="Export" component={ExportScreen} />

    <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
    <Stack.Screen name="LostVersion" component={LostVersionScreen} />
  </>
);
