import type { Draft } from '../../../../shared/schemas/recipe';
import { foldText } from '../../../../shared/search/foldText';
import type { Question } from '../model/question';
import { type Transcript, transcriptOf } from './transcript';

const INSTRUCTIONS = `You copy the recipe out of the text of a web page, given line by line in "page".
- Copy every ingredient and every step word for word, in the page's language. Never translate, shorten or add.
- Leave out stories, comments, adverts, menus and nutrition facts.
- Of several recipes, take the main one.
- If the page does not itself give ingredients and a method (news, a shop, a list of links), answer {"none":true}.`;

const LEAST_COPIED_SHARE = 0.8;

export const pageQuestion = (page: string[]): Question<Transcript> => ({
  task: 'page',
  instructions: INSTRUCTIONS,
  data: { page },
  ...transcriptOf('link'),
  answerTokens: 550,
  temperature: 0,
  check: draft =>
    !draft || isCopiedFrom(page, draft)
      ? undefined
      : 'Its words are not on the page. Copy them exactly, or answer {"none":true}.',
});

/** False for a recipe that the model made up, or translated. */
function isCopiedFrom(page: string[], { ingredients, steps }: Draft) {
  const source = foldText(page.join('\n'));
  const lists = [
    ingredients.map(({ name }) => name),
    steps.map(({ text }) => text),
  ];
  return lists.every(lines => {
    const words = foldText(lines.join('\n')).match(/\p{L}{2,}/gu) ?? [];
    const copied = words.filter(word => source.includes(word));
    return copied.length >= LEAST_COPIED_SHARE * words.length;
  });
}
