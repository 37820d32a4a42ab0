const ME = 'current_user_id()';

const newRecipe = (column: string, value: string) =>
  `INSERT INTO recipes (owner_id, title, servings, ${column}) VALUES (${ME}, 'Mine', 1, '${value}')`;
const rate = (recipe: string) =>
  `INSERT INTO ratings (user_id, recipe_id, stars) VALUES (${ME}, '${recipe}', 1)`;
const comment = (recipe: string) =>
  `INSERT INTO comments (author_id, recipe_id, text) VALUES (${ME}, '${recipe}', 'Hi')`;
const befriend = (requester: string, addressee: string) =>
  `INSERT INTO friendships (requester_id, addressee_id, status) VALUES (${requester}, ${addressee}, 'accepted')`;

/** What a service with a fault might send in each cook's name. The database must refuse it all. */
export const FORBIDDEN_WRITES: Record<string, Record<string, string>> = {
  requester: {
    'accept their own request': "UPDATE friendships SET status = 'accepted'",
    'turn their request around, so as to answer it':
      "UPDATE friendships SET requester_id = addressee_id, addressee_id = requester_id, status = 'accepted'",
    'rate before being accepted': rate('<shared>'),
    'comment before being accepted': comment('<shared>'),
  },
  stranger: {
    'start a friendship as accepted': befriend(ME, "'<owner>'"),
    'accept a request that was never made': befriend("'<owner>'", ME),
    'put the owner in the place of a friend':
      "UPDATE friendships SET addressee_id = '<owner>'",
    'favorite a recipe': `INSERT INTO favorites (user_id, recipe_id) VALUES (${ME}, '<shared>')`,
  },
  ex_friend: {
    'change their rating': 'UPDATE ratings SET stars = 1',
    'comment again': comment('<shared>'),
  },
  friend: {
    'rate a private recipe': rate('<hidden>'),
    'move their rating to a private recipe':
      "UPDATE ratings SET recipe_id = '<hidden>'",
    'pass their rating off as a stranger’s':
      "UPDATE ratings SET user_id = '<stranger>'",
    'comment on a private recipe': comment('<hidden>'),
    'move their comment to a private recipe':
      "UPDATE comments SET text = NULL, recipe_id = '<hidden>'",
    'name a private recipe as an origin': newRecipe(
      'copied_from_id',
      '<hidden>',
    ),
    'attach the owner’s photo': newRecipe('photo_id', '<sharedPhoto>'),
    'attach the owner’s scan': newRecipe('source_image_id', '<scan>'),
    'wear the owner’s scan as an avatar':
      "UPDATE profiles SET avatar_id = '<scan>'",
    'file a recipe in the owner’s category': `
      WITH mine AS (${newRecipe('id', '<unused>')})
      INSERT INTO recipe_categories (owner_id, recipe_id, category_id)
      VALUES (${ME}, '<unused>', '<category>')`,
    'add a step of their own to the owner’s recipe': `
      INSERT INTO steps (owner_id, recipe_id, position, text) VALUES (${ME}, '<shared>', 9, 'Salt')`,
    'add a line of their own to the owner’s shopping list': `
      INSERT INTO shopping_items (owner_id, menu_id, id, name) VALUES (${ME}, '<menu>', '<unused>', 'Gin')`,
  },
  owner: {
    'put words in a friend’s mouth':
      "UPDATE comments SET text = 'Best ever' WHERE id = '<friendsComment>'",
    'accept a request in a stranger’s name':
      "UPDATE friendships SET requester_id = '<stranger>', status = 'accepted' WHERE id = '<request>'",
    'push a recipe into a friend’s collection':
      "UPDATE recipes SET owner_id = '<friend>'",
  },
};
