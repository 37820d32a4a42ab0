import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { RecipeFilter } from '../services/search/listRecipes';
import type { Slot } from '../shared/menus/slots';
import type { CapturedDraft } from '../shared/schemas/recipe';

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

  Editor:
    | {
        /** A saved recipe or an unsaved draft. With neither this nor `draft`, the Editor is empty. */
        recipeId?: string;
        draft?: CapturedDraft;
        /** Shown in a banner above the form. */
        notice?: string;
        /** The draft came from the fridge, so the Editor offers "Try another". */
        fridge?: boolean;
        /** Opens with the sheet for pasting a whole recipe. */
        paste?: boolean;
      }
    | undefined;
  SourceNote: { url: string };

  /** `jobId` returns to a note or a link that is already being read. */
  ScanNote: { jobId?: string } | undefined;
  FromLink: { url?: string; jobId?: string } | undefined;
  Fridge: undefined;

  CookMode: { recipeId: string; servings: number };

  NewMenu: undefined;
  EditMenu: { menuId: string };
  Plan: { menuId: string };
  Meal: { menuId: string; slot: Slot };
  PickRecipe: { menuId: string; slot: Slot };
  Shopping: { menuId: string };

  FriendCollection: { username: string };
  FriendList: undefined;

  EditProfile: undefined;
  FoodPreferences: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Import: undefined;
  Export: undefined;
  SyncStatus: undefined;
  LostVersion: { recipeId: string; versionId: string };
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export const useStack = () =>
  useNavigation<NativeStackNavigationProp<StackParams>>();
