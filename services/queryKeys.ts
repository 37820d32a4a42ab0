/** Read from the phone's store. */
const OWN = 'own';
/** Read from the server, and never stored on the phone. */
const SOCIAL = 'social';

export const queryKeys = {
  profile: [OWN, 'profile'],
  recipes: [OWN, 'recipes'],
  allRecipes: [OWN, 'recipes', 'all'],
  newestRecipes: [OWN, 'recipes', 'newest'],
  recipe: (id: string) => [OWN, 'recipes', 'one', id],
  fridgeMatches: (foods: string[]) => [OWN, 'recipes', 'fridge', foods],
  categories: [OWN, 'categories'],
  menus: [OWN, 'menus'],
  menu: (id: string) => [OWN, 'menus', id],
  queue: [OWN, 'queue'],
  shelf: (name: string) => [OWN, 'shelf', name],
  shelfRecord: (name: string, id: string) => [OWN, 'shelf', name, id],

  photo: (photo: string | null, copy: string) => ['photo', photo, copy],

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
