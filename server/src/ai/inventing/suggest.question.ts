import { z } from 'zod';
import type { Diet } from '../../../../shared/diet/findForbidden';
import { ideaSuits } from '../../../../shared/diet/suitsDiet';
import { type Idea, ideaSchema } from '../../../../shared/schemas/ai';
import type { Question } from '../model/question';
import { DIET_RULE } from './invention';
import { isSameDish } from './same-dish';

const IDEAS = 5;

const INSTRUCTIONS = `You suggest ${IDEAS} real, well-known dishes that this cook would enjoy making next.
- Draw on "favorites" first, then on "categories" and "otherRecipes". If all are empty, suggest easy, much-loved dishes from different countries.
- Vary the main ingredient and the method. Suggest nothing that the cook has, and nothing from "alreadyOffered".
- Never claim that the cook likes something that is not in the data.
- Write in the language of the cook's recipes, or else in English.
${DIET_RULE}`;

/** What a cook's collection says of their taste. */
export interface Tastes {
  favorites: string[];
  categories: string[];
  otherRecipes: string[];
}

export interface SuggestionBasis {
  tastes: Tastes;
  diet: Diet;
  seenTitles: string[];
}

const suggestionsSchema = z.object({ ideas: z.array(ideaSchema).min(1) });

const briefIdeaSchema = ideaSchema.extend({
  mainIngredients: z.array(z.string()).max(5),
  reason: ideaSchema.shape.reason.describe(
    'to the cook, at most 15 words: which favorite or category led to it',
  ),
});

export type Suggestions = z.infer<typeof suggestionsSchema>;

export const suggestQuestion = (
  basis: SuggestionBasis,
): Question<Suggestions> => ({
  task: 'suggest',
  instructions: INSTRUCTIONS,
  data: { ...basis.tastes, ...basis.diet, alreadyOffered: basis.seenTitles },
  askFor: z.object({ ideas: z.array(briefIdeaSchema).min(1).max(IDEAS) }),
  schema: suggestionsSchema,
  answerTokens: 280,
  temperature: 0.9,
  check: answer =>
    usableIdeas(answer, basis).length > 0
      ? undefined
      : 'Every dish was one that the cook knows already or does not eat.',
});

/** One bad idea is dropped, which is quicker than asking for all five again. */
export function usableIdeas(
  { ideas }: Suggestions,
  { tastes, diet, seenTitles }: SuggestionBasis,
): Idea[] {
  const known = [...tastes.favorites, ...tastes.otherRecipes, ...seenTitles];
  const usable: Idea[] = [];
  for (const idea of ideas.filter(idea => ideaSuits(idea, diet))) {
    if (known.some(other => isSameDish(other, idea.title))) continue;
    known.push(idea.title);
    usable.push(idea);
  }
  return usable.slice(0, IDEAS);
}
