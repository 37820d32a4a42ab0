import { type Facts, readFacts } from '../../../../shared/recipes/pasted/facts';
import { pattern } from '../../../../shared/text/patterns';
import { plainText } from '../html/plain-text';
import { type Line, textOf } from '../html/text-lines';
import { closest, parentOf } from '../html/tree';
import type { Page } from '../page/page';
import type { PageRecipe } from '../page/page-recipe';
import { shareAmong, wordsOf } from '../page/words';

const MAX_HEADLINES = 30;
const MAX_LINES = 1500;
const LONGEST_TITLE = 200;
const BEFORE_SITE_NAME = / [|–—·•»-] /;
const ENDS_WITH_A_NAME = pattern`^(.{1,200})${BEFORE_SITE_NAME.source}(.{1,60})$`;

/** Fills in the title, picture, yield and times from the page, where its data has none. */
export function completeFacts(data: PageRecipe, page: Page): PageRecipe {
  const hasTimes = data.prepTime ?? data.cookTime;
  const stated = data.yieldText && hasTimes ? {} : statedFacts(page.lines);
  const times = hasTimes ? data : stated;
  const title = data.title ? withoutSiteName(data.title, page) : titleOf(page);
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

function meta({ elements }: Page, property: string): string | undefined {
  const tag = elements.find(
    ({ name, attribs }) =>
      name === 'meta' && (attribs.property ?? attribs.name) === property,
  );
  return plainText(tag?.attribs.content ?? '') || undefined;
}

const headlinesOf = ({ elements }: Page, tag: string) =>
  elements
    .filter(({ name }) => name === tag)
    .slice(0, MAX_HEADLINES)
    .filter(each => !closest(parentOf(each), ({ name }) => name === tag))
    .map(element => plainText(textOf(element)))
    .filter(Boolean);

function sayTheSame(one: string, other: string) {
  const these = wordsOf(one.slice(0, LONGEST_TITLE));
  const those = wordsOf(other.slice(0, LONGEST_TITLE));
  return (shareAmong(these, those) + shareAmong(those, these)) / 2 > 0.6;
}

/** The headline that the tab's title repeats, since the first one may be the site's name. */
function titleOf(page: Page): string {
  const tab =
    page.elements.find(({ name }) => name === 'title')?.firstChild ?? null;
  const isOwn = (text: string) => !namesTheSite(text, page);
  const names = (meta(page, 'og:title') ?? plainText(textOf(tab))).split(
    BEFORE_SITE_NAME,
    MAX_HEADLINES,
  );
  const named = names.find(isOwn) ?? names[0] ?? '';
  const headlines = headlinesOf(page, 'h1');
  const repeated = [...headlines, ...headlinesOf(page, 'h2')].find(headline =>
    sayTheSame(headline, named),
  );
  return (
    repeated ??
    headlines.findLast(isOwn) ??
    (named || (page.lines[0]?.text ?? ''))
  );
}

/** "Plum tart | The Back Burner" is "Plum tart", if that is the headline or the rest is the site's name. */
function withoutSiteName(title: string, page: Page): string {
  const [, start = title, end] = ENDS_WITH_A_NAME.exec(title) ?? [];
  if (end && namesTheSite(end, page)) return start;
  const [first = title] = title.split(' | ');
  return first !== title && headlinesOf(page, 'h1').includes(first)
    ? first
    : title;
}

function namesTheSite(text: string, page: Page) {
  const squeezed = (name = '') =>
    name
      .normalize('NFD')
      .toLowerCase()
      .replace(/[^\p{L}\d]/gu, '');
  const host = new URL(page.url).hostname.replace(/^www\./, '');
  const names = [meta(page, 'og:site_name'), host, host.split('.')[0]];
  return names.some(name => name && squeezed(name) === squeezed(text));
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
