import { list } from '../../../../shared/text/patterns';
import {
  type Entry,
  type PageRecipe,
  withoutSecondCopy,
} from '../page/page-recipe';
import { usesMostOf } from '../page/words';
import {
  firstText,
  isObject,
  itemsOf,
  type JsonObject,
  listOf,
  textsOf,
} from './json-values';
import { ingredientsOf } from './stated-ingredients';
import { stepsOf } from './stated-steps';

const MAX_NESTING = 20;
const MAX_VALUES = 10;
const INGREDIENT_FIELDS = list(
  'recipeingredient, recipeingredients, ingredients',
);
const STEP_FIELDS = list(
  'recipeinstructions, recipeinstruction, instructions, step, steps',
);

/** Every object in the data, outermost first. */
export function nodesIn(data: unknown): JsonObject[] {
  const nodes: JsonObject[] = [];
  const visit = (value: unknown, depth: number) => {
    if (typeof value !== 'object' || value === null || depth > MAX_NESTING)
      return;
    if (isObject(value)) nodes.push(value);
    for (const inner of Object.values(value)) visit(inner, depth + 1);
  };
  visit(data, 0);
  return nodes;
}

/** Reads a schema.org Recipe. `graph` holds the nodes that it may point at by id. */
export function readSchemaRecipe(
  recipe: JsonObject,
  graph: JsonObject[] = [],
): PageRecipe {
  const yieldText = textsOf(recipe.recipeYield ?? recipe.yield).slice(
    0,
    MAX_VALUES,
  );
  const { ingredients, steps } = listsOf(recipe, graph);
  return {
    title: firstText(recipe.name) ?? firstText(recipe.headline),
    ingredients,
    steps: isBlurb(steps, recipe, ingredients) ? [] : steps,
    yieldText: yieldText.length > 0 ? yieldText : undefined,
    prepTime: firstText(recipe.prepTime),
    cookTime: firstText(recipe.cookTime),
    totalTime: firstText(recipe.totalTime),
    imageUrl: imagesOf(recipe.image ?? recipe.thumbnailUrl, graph)[0],
  };
}

function listsOf(recipe: JsonObject, graph: JsonObject[]): PageRecipe {
  const byId = new Map(
    graph
      .filter(node => node.text ?? node.name)
      .map(node => [node['@id'], node]),
  );
  // A list may hold only the ids of its items.
  const resolved = (item: unknown) => {
    const id = isObject(item) && Object.keys(item).length === 1 && item['@id'];
    return (id && byId.get(id)) || item;
  };
  const stated = {
    ingredients: ingredientsOf(
      listNamed(INGREDIENT_FIELDS, recipe)?.map(resolved),
    ),
    steps: stepsOf(listNamed(STEP_FIELDS, recipe)?.map(resolved)),
  };
  // A starter is fed the same twice, but not in the same words.
  const steps = withoutSecondCopy(stated.steps);
  return steps.length < stated.steps.length
    ? { ingredients: withoutSecondCopy(stated.ingredients), steps }
    : stated;
}

/** Sites misspell the field's name. */
const listNamed = (names: string[], recipe: JsonObject) =>
  names
    .flatMap(name =>
      Object.keys(recipe).filter(key => key.toLowerCase() === name),
    )
    .map(key => itemsOf(recipe[key]))
    .find(found => found.length > 0);

/** Some sites copy the blurb into the method, and others the method into the blurb. */
const isBlurb = (steps: Entry[], recipe: JsonObject, ingredients: Entry[]) =>
  steps.length === 1 &&
  steps[0]?.text === firstText(recipe.description) &&
  !usesMostOf(ingredients, steps);

export function imagesOf(field: unknown, graph: JsonObject[] = []): string[] {
  const addressOf = (image?: JsonObject) => image?.url ?? image?.contentUrl;
  const withId = (id: unknown) =>
    graph.find(node => id && node['@id'] === id && addressOf(node));
  return listOf(field)
    .slice(0, MAX_VALUES)
    .flatMap(image =>
      textsOf(
        isObject(image)
          ? (addressOf(image) ?? addressOf(withId(image['@id'])))
          : image,
      ),
    );
}
