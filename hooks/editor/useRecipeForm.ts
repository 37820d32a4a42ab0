import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import {
  recipeFormSchema,
  type CheckedRecipe,
  type RecipeValues,
} from '../../services/editor/recipeForm';

export type RecipeForm = UseFormReturn<RecipeValues, unknown, CheckedRecipe>;

const resolver = zodResolver(recipeFormSchema);

export const useRecipeForm = (defaultValues: RecipeValues): RecipeForm =>
  useForm({ resolver, defaultValues });
