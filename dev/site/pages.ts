import { type Part, SITE_RECIPES, type SiteRecipe } from './recipes';

const SITE_NAME = 'The Back Burner';

const layout = (title: string, body: string, head = '') => `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title} | ${SITE_NAME}</title>
    <link rel="stylesheet" href="/site.css">
    ${head}
  </head>
  <body>
    <header><a href="/">${SITE_NAME}</a></header>
    <main>${body}</main>
    <footer>A sample site. Paste a recipe's address into Ladlebook's From link.</footer>
  </body>
</html>`;

export function indexPage() {
  const teasers = SITE_RECIPES.map(
    ({ slug, title, intro }) => `
      <a class="teaser" href="/${slug}">
        <img src="/${slug}.jpg" alt="">
        <h2>${title}</h2>
        <p class="intro">${intro}</p>
      </a>`,
  );
  return layout('This month', `<h1>This month</h1>${teasers.join('')}`);
}

export function recipePage(recipe: SiteRecipe) {
  const microdata = (attributes: string) =>
    recipe.markup === 'microdata' ? attributes : '';
  const prop = (name: string) => microdata(`itemprop="${name}"`);
  const time = (name: string, minutes: number) =>
    `<time ${prop(name)} datetime="PT${minutes}M">${minutes} minutes</time>`;
  const lists = (parts: Part[], tag: string, name: string) =>
    parts
      .map(({ heading, lines }) => {
        const items = lines.map(line => `<li ${prop(name)}>${line}</li>`);
        return `${heading ? `<h3>${heading}</h3>` : ''}<${tag}>${items.join('')}</${tag}>`;
      })
      .join('');

  const head = `
    <meta property="og:image" content="/${recipe.slug}.jpg">
    ${recipe.markup === 'json-ld' ? jsonLd(recipe) : ''}`;
  const body = `
    <article ${microdata('itemscope itemtype="https://schema.org/Recipe"')}>
      <h1 ${prop('name')}>${recipe.title}</h1>
      <p class="intro">${recipe.intro}</p>
      <img ${prop('image')} src="/${recipe.slug}.jpg" alt="${recipe.title}">
      <section class="recipe-card">
        <div class="facts">
          <div ${prop('recipeYield')}>${recipe.yield}</div>
          <div>Prep time: ${time('prepTime', recipe.prepMin)}</div>
          <div>Cook time: ${time('cookTime', recipe.cookMin)}</div>
        </div>
        <h2>Ingredients</h2>
        <div class="recipe-ingredients">${lists(recipe.ingredients, 'ul', 'recipeIngredient')}</div>
        <h2>Method</h2>
        <div class="recipe-instructions">${lists(recipe.steps, 'ol', 'recipeInstructions')}</div>
        <div class="recipe-notes"><h2>Notes</h2><p>${recipe.note}</p></div>
      </section>
    </article>`;
  return layout(recipe.title, body, head);
}

/** As on real sites, the ingredient groups are on the page but not in the data. */
function jsonLd(recipe: SiteRecipe) {
  const data = {
    '@context': 'https://schema.org',
    '@type': 'Recipe',
    name: recipe.title,
    image: `/${recipe.slug}.jpg`,
    recipeYield: recipe.yield,
    prepTime: `PT${recipe.prepMin}M`,
    cookTime: `PT${recipe.cookMin}M`,
    recipeIngredient: recipe.ingredients.flatMap(part => part.lines),
    recipeInstructions: recipe.steps.map(({ heading, lines }) => ({
      '@type': 'HowToSection',
      name: heading,
      itemListElement: lines.map(text => ({ '@type': 'HowToStep', text })),
    })),
  };
  return `<script type="application/ld+json">${JSON.stringify(data)}</script>`;
}
