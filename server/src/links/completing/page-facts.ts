import { type Facts, readFacts } from '../../../../shared/recipes/pasted/facts';
import type { Line } from '../html/line';
import { meta } from '../page/meta';
import type { Page } from '../page/page';
import type { PageRecipe } from '../page/page-recipe';
import { sayTheSame, titleOf } from './page-title';

const MAX_LINES = 1500;

/** Fills in the title, picture, yield and times from the page, where its data has none. */
export function completeFacts(
  data: PageRecipe,
  page: Page,
  aboveIngredients: Line[],
): PageRecipe {
  const hasTimes = data.prepTime ?? data.cookTime;
  const stated = data.yieldText && hasTimes ? {} : statedFacts(page.lines);
  const times = hasTimes ? data : stated;
  const title = titleOf(data.title, page, aboveIngredients);
  const picture =
    data.imageUrl ??
    meta(page, 'og:image') ??
    meta(page, 'twitter:image') ??
    pictureOf(title, page);
  return {
    ...data,
    title,
    yieldText:
      data.yieldText ??
      [stated.servings, stated.yieldText].filter(text => text !== undefined),
    prepTime: times.prepTime,
    cookTime: times.cookTime,
    totalTime: data.totalTime ?? times.totalTime,
    imageUrl: picture && webAddress(picture, page.url),
  };
}

function webAddress(link: string, base: string) {
  const address = URL.parse(link, base)?.href;
  return address?.startsWith('http') ? address : undefined;
}

const pictureOf = (title: string, { elements }: Page) =>
  elements.find(
    ({ name, attribs }) =>
      name === 'img' && sayTheSame(attribs.alt ?? '', title),
  )?.attribs.src;

/** A label and its value may be on one line, or on two. The first statement counts. */
function statedFacts(lines: Line[]): Facts {
  const found = lines.slice(0, MAX_LINES).flatMap(({ text }, at) => {
    if (text.length > 100 || !/\d/.test(text)) return [];
    const label = lines[at - 1]?.text ?? '';
    const withLabel = /^\D{1,25}$/.test(label)
      ? readFacts(`${label} ${text}`)
      : null;
    return (
      withLabel ?? readFacts(text.replace(/^(?:ingr|zutaten)\S* /i, '')) ?? []
    );
  });
  return found.reduce((earlier, facts) => ({ ...facts, ...earlier }), {});
}
