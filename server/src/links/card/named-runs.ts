import type { Element } from 'domhandler';
import type { Line } from '../html/line';
import { parentOf } from '../html/tree';
import { type Part, STEP_NUMBER } from './page-words';

/** The words that recipe plugins and themes use in their classes and ids. */
const PART_NAMES: [Part, RegExp][] = [
  [
    'other',
    /nutri|comment|related|share|social|newsletter|advert|equipment|utensil|tooltip|caption|breadcrumb|(?:instruction|step)[-_]+ingredi/i,
  ],
  ['tips', /(?:recipes?|create|card)[-_]*(?:notes|tips)/i],
  ['ingredients', /ingredi|(?<![a-z])ingr(?![a-z])|zutaten/i],
  [
    'steps',
    /instruction|direction|method|preparation|procedure|(?<![a-z])steps?(?![a-z])|zubereitung|bereiding/i,
  ],
];

/** Its list may borrow the ingredients' class. */
const TOOLS_BOX = /^(?:equipment|utensils|tools)$/i;

/** Styles, such as "print:steps:hidden" and "direction-row", and a box around both lists. */
const NO_NAME =
  /(?<!\S)[\w-]*:\S*|flex-direction|direction-(?:xs|sm|md|lg|row|col)|ingredients?[-_]*(?:and[-_]*)?(?:steps|method|instructions|directions)/gi;

/** For each part of a recipe, the stretches of the page that may be it. */
export type Runs = Record<Part, Line[][]>;

/** The runs of lines that the page's markup names as a part of a recipe. */
export function namedRuns(lines: Line[]): Runs {
  const known = new Map<Element, Part | undefined>();
  const partOf = (element: Element | null): Part | undefined => {
    if (!element || /^(?:html|body|main|article)$/.test(element.name))
      return undefined;
    if (!known.has(element)) {
      known.set(element, partNamedBy(element) ?? partOf(parentOf(element)));
    }
    return known.get(element);
  };

  const runs: Runs = { ingredients: [], steps: [], tips: [], other: [[]] };
  let open: Part | undefined;
  let between: Line[] = [];
  let followsStepNumber = false;
  for (const line of lines) {
    const part: Part | undefined =
      partOf(line.block) ??
      partOf(line.element) ??
      (followsStepNumber ? 'steps' : undefined);
    followsStepNumber = part === 'steps' && STEP_NUMBER.test(line.text);
    if (part === 'other') {
      runs.other[0]?.push(line);
      continue;
    }
    if (!part) {
      between.push(line);
      continue;
    }
    // One unnamed line inside a list is its next heading.
    if (part === open && between.length <= 1)
      runs[part].at(-1)?.push(...between, line);
    else runs[part].push([line]);
    open = part;
    between = [];
  }
  return runs;
}

const namesOf = ({ attribs }: Element) =>
  `${attribs.class ?? ''} ${attribs.id ?? ''} ${attribs['data-testid'] ?? ''}`;

function partNamedBy(element: Element): Part | undefined {
  if (TOOLS_BOX.test(parentOf(element)?.attribs.id ?? '')) return 'other';
  const partIn = (names: string) =>
    PART_NAMES.find(([, words]) => words.test(names))?.[0];
  const names = namesOf(element);
  return partIn(names) && partIn(names.replace(NO_NAME, ''));
}
