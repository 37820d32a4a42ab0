import { parseIngredient } from '../../ingredients/parseIngredient';
import { draftSchema, type Draft } from '../../schemas/recipe';
import { parseMinutes } from '../durations';
import { recipeAsText } from '../recipeAsText';

const OPENING =
  /^(.+)\n\nServings: (\d+)(?:\nYield: (.+))?(?:\nPrep: ([\d dayshmin]+))?(?:\nCook: ([\d dayshmin]+))?(?=\n\n|$)/;
const SOURCE = /\n\nSource: (https?:\/\/\S+)$/;
const TIPS = '\n\nTips\n';
const INDENT = '\n   ';

/** An ingredient that was filled in field by field may come back in other words. */
const layoutOf = (text: string) => text.replace(/^• .*/gm, '•');

/**
 * Reads text that is still exactly as `recipeAsText` laid it out. Nothing is
 * guessed, so a step that reads "Serves 4" stays a step. Null for other text.
 */
export function readSharedText(pasted: string): Draft | null {
  const text = pasted.replace(/\r\n/g, '\n').trim();
  const [opening, title, servings, yieldText, prep, cook] =
    OPENING.exec(text) ?? [];
  if (!opening) return null;
  const [lists = '', ...tips] = text
    .slice(opening.length)
    .replace(SOURCE, '')
    .split(TIPS);

  const ingredients = [];
  const steps = [];
  let section = null;
  for (const line of lists.split(/\n(?! {3})/).filter(Boolean)) {
    const number = /^\d+\. /.exec(line)?.[0];
    if (line.startsWith('• '))
      ingredients.push({ ...parseIngredient(line), section });
    else if (number)
      steps.push({
        text: line.slice(number.length).split(INDENT).join('\n'),
        section,
      });
    else if (line === 'Ingredients' || line === 'Steps') section = null;
    else if (line.endsWith(':')) section = line.slice(0, -1);
    else return null;
  }

  const { data: draft } = draftSchema.safeParse({
    title,
    servings: Number(servings),
    yieldText,
    prepMin: parseMinutes(prep),
    cookMin: parseMinutes(cook),
    ingredients,
    steps,
    tips: tips.join(TIPS),
    sourceUrl: SOURCE.exec(text)?.[1],
  });
  return draft && layoutOf(recipeAsText(draft)) === layoutOf(text)
    ? draft
    : null;
}
