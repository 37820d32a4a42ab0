/** The apps that Ladlebook imports from, each with the export to make there. */
export const IMPORT_SOURCES = [
  { app: 'Paprika', file: 'The .paprikarecipes file' },
  { app: 'Mela', file: 'The .melarecipes file' },
  { app: 'Recipe Keeper', file: 'The zip of recipes and photos' },
  { app: 'Copy Me That', file: 'The HTML download, as a zip' },
  { app: 'Mealie', file: 'The recipe export, not the backup' },
  { app: 'Tandoor', file: 'The default export, as a zip' },
  { app: 'Nextcloud Cookbook', file: 'The recipes folder, as a zip' },
  { app: 'RecipeSage', file: 'The JSON-LD export' },
  {
    app: 'A spreadsheet',
    file: 'A CSV with Title, Ingredients and Directions columns, also from Plan to Eat or My Recipe Box',
  },
  {
    app: 'Ladlebook',
    file: 'The zip from Export. It also brings the diet, foods to avoid and units, where you have set none',
  },
];
