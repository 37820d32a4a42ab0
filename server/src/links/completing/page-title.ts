import { countWords } from '../../../../shared/text/cleanText';
import { pattern } from '../../../../shared/text/patterns';
import { isFurniture, isLink } from '../card/line-kinds';
import { partHeadedBy } from '../card/page-words';
import type { Line } from '../html/line';
import { plainText } from '../html/plain-text';
import { textOf } from '../html/text-lines';
import { closest, holds, parentOf } from '../html/tree';
import { meta } from '../page/meta';
import type { Page } from '../page/page';
import { shareAmong, wordsOf } from '../page/words';

const MAX_HEADLINES = 30;
const TITLE_CLASS = /(?:recipes?|create)[-_]*(?:card[-_]*)?(?:name|title)/i;
/** Some sites mark it as if it were the whole title. */
const SECOND_HALF = /^with /;
const LONGEST_TITLE = 200;
const BEFORE_SITE_NAME = / [|–—·•»-] /;
const ENDS_WITH_A_NAME = pattern`^(.{1,200})${BEFORE_SITE_NAME.source}(.{1,60})$`;

/** `above` holds the lines above the ingredients. */
export function titleOf(stated: string | undefined, page: Page, above: Line[]) {
  if (stated && !SECOND_HALF.test(stated)) return withoutSiteName(stated, page);
  const headline = headlineOf(page);
  return cardTitle(headline, above) ?? headline;
}

/** Under a post's headline, "Why we love autumn plums", the card has a name of its own. */
const cardTitle = (headline: string, above: Line[]) =>
  above.findLast(
    line =>
      line.standsOut &&
      TITLE_CLASS.test(line.block?.attribs.class ?? '') &&
      !isFurniture(line) &&
      !isLink(line) &&
      isOnTheCard(line, above) &&
      // "Let's make plum tart" says no more than "Plum tart".
      !line.text.includes(headline) &&
      shareAmong(wordsOf(line.text), wordsOf(headline)) > 1 / 3,
  )?.text;

/** Unlike a teaser's, its box goes on to the ingredients, and begins below the headline. */
function isOnTheCard({ block }: Line, above: Line[]) {
  const card = closest(block, box => holds(box, above.at(-1)));
  return /recipe|card|create/i.test(card?.attribs.class ?? '');
}

const headlinesOf = ({ elements }: Page, tag: string) =>
  elements
    .filter(({ name }) => name === tag)
    .slice(0, MAX_HEADLINES)
    .filter(each => !closest(parentOf(each), ({ name }) => name === tag))
    .map(element => plainText(textOf(element)))
    .filter(text => text && !SECOND_HALF.test(text));

export function sayTheSame(one: string, other: string) {
  const these = wordsOf(one.slice(0, LONGEST_TITLE));
  const those = wordsOf(other.slice(0, LONGEST_TITLE));
  return (shareAmong(these, those) + shareAmong(those, these)) / 2 > 0.6;
}

/** The headline that the tab's title repeats, since the first one may be the site's name. */
function headlineOf(page: Page): string {
  const tab =
    page.elements.find(({ name }) => name === 'title')?.firstChild ?? null;
  const isOwn = (text: string) =>
    !namesTheSite(text, page) && !(partHeadedBy(text) && countWords(text) <= 3);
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
      .slice(0, LONGEST_TITLE)
      .normalize('NFD')
      .toLowerCase()
      .replace(/[^\p{L}\d]/gu, '');
  const host = new URL(page.url).hostname.replace(/^www\./, '');
  const names = [meta(page, 'og:site_name'), host, host.split('.')[0]];
  return names.some(name => name && squeezed(name) === squeezed(text));
}
