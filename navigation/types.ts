import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { RecipeFilter } from '../services/search/listRecipes';
import type { CaptureParams } from './params/capture';
import type { CookParams } from './params/cook';
import type { EditorParams } from './params/editor';
import type { FriendsParams } from './params/friends';
import type { MenusParams } from './params/menus';
import type { SyncParams } from './params/sync';
import type { TransferParams } from './params/transfer';

export type TabParams = {
  Recipes: RecipeFilter | undefined;
  Menus: undefined;
  Friends: undefined;
  Profile: undefined;
};

export type StackParams = {
  SignIn: undefined;
  SignUp: undefined;
  RequestCode: { email: string };
  EnterCode: { email: string };

  Tabs: NavigatorScreenParams<TabParams> | undefined;
  RecipeDetail: { recipeId: string };
  Categories: undefined;

  EditProfile: undefined;
  FoodPreferences: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
} & CaptureParams &
  CookParams &
  EditorParams &
  FriendsParams &
  MenusParams &
  SyncParams &
  TransferParams;

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export const useStack = () =>
  useNavigation<NativeStackNavigationProp<StackParams>>();
