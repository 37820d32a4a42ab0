/** Read from the phone's store. */
const OWN = 'own';
/** Read from the server, and never stored on the phone. */
const SOCIAL = 'social';

export const queryKeys = {
  own: [OWN],
  profile: [OWN, 'profile'],
  recipes: [OWN, 'recipes'],
  recipeList: (filter: object) => [OWN, 'recipes', 'list', filter],
  recipe: (id: string) => [OWN, 'recipes', 'one', id],
  fridgeMatches: (foods: string[]) => [OWN, 'recipes', 'fridge', foods],
  categories: [OWN, 'categories'],
  menus: [OWN, 'menus'],
  menu: (id: string) => [OWN, 'menus', id],

  social: [SOCIAL],
  friendships: [SOCIAL, 'friendships'],
  feed: [SOCIAL, 'feed'],
  friendFavorites: [SOCIAL, 'favorites'],
  cook: (username: string) => [SOCIAL, 'cook', username],
  cookRecipes: (username: string, search: string) => [
    SOCIAL,
    'cook',
    username,
    'recipes',
    search,
  ],
  friendRecipe: (id: string) => [SOCIAL, 'recipe', id],
  comments: (recipeId: string) => [SOCIAL, 'comments', recipeId],
};
