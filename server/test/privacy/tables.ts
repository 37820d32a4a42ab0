import { FRIENDS, NOBODY, OWNER, SIGNED_IN } from './scene';

/** Who gets past the policies with each kind of statement. */
type Access = Record<'select' | 'insert' | 'update' | 'delete', string[]>;

interface Table {
  /** The assignment with which to try an update. */
  change: string;
  /** By the condition that finds a row of the scene. */
  rows: Record<string, Access>;
}

const only = (cooks: string[], exceptions: Partial<Access> = {}): Access => ({
  select: cooks,
  insert: cooks,
  update: cooks,
  delete: cooks,
  ...exceptions,
});

const SHARED_READ_ONLY = only(OWNER, { select: FRIENDS });

const serverAlone = (change: string) => ({
  change,
  rows: { true: only(NOBODY) },
});
const ownerAlone = (change: string) => ({
  change,
  rows: { "owner_id = '<owner>'": only(OWNER) },
});
const likeItsRecipe = (change: string, key = 'recipe_id') => ({
  change,
  rows: {
    [`${key} = '<shared>'`]: SHARED_READ_ONLY,
    [`${key} = '<hidden>'`]: only(OWNER),
  },
});

export const TABLES: Record<string, Table> = {
  migrations: serverAlone("name = 'x'"),
  sessions: serverAlone('expires_at = now()'),
  refresh_tokens: serverAlone('generation = 0'),
  reset_codes: serverAlone("tried_from = '{}'"),
  known_networks: serverAlone('expires_at = now()'),
  deletion_marks: serverAlone("mark = '<unused>'"),
  rate_limits: serverAlone('hits = 0'),
  discarded_media: serverAlone("id = '<unused>'"),

  sync_changes: ownerAlone('last_revision = 0'),
  sync_checkpoints: ownerAlone('expires_at = now()'),
  applied_writes: ownerAlone('expires_at = now()'),
  lost_versions: ownerAlone("draft = '{}'"),
  categories: ownerAlone("name = 'x'"),
  category_aliases: ownerAlone("id = '<unused>'"),
  recipe_categories: ownerAlone("category_id = '<category>'"),
  menus: ownerAlone("title = 'x'"),
  menu_items: ownerAlone("title = 'x'"),
  shopping_items: ownerAlone('checked = true'),

  recipes: likeItsRecipe("visibility = 'public'", 'id'),
  ingredients: likeItsRecipe("name = 'x'"),
  steps: likeItsRecipe("text = 'x'"),
  rendered_parts: {
    change: "steps = '[]'",
    rows: {
      "recipe_id = '<shared>'": only(NOBODY, { select: FRIENDS }),
      "recipe_id = '<hidden>'": only(NOBODY, { select: OWNER }),
    },
  },
  search_words: {
    change: 'uses = 9',
    rows: {
      "'<shared>' = ANY (recipe_ids)": only(NOBODY, { select: FRIENDS }),
      "'<hidden>' = ANY (recipe_ids)": only(NOBODY, { select: OWNER }),
    },
  },

  accounts: {
    change: "password_hash = 'x'",
    rows: { "id = '<owner>'": only(NOBODY, { select: OWNER, delete: OWNER }) },
  },
  profiles: {
    change: "display_name = 'x'",
    rows: { "id = '<owner>'": only(NOBODY, { select: OWNER, update: OWNER }) },
  },
  sync_counters: {
    change: 'version = 0',
    rows: {
      "owner_id = '<owner>'": only(NOBODY, { select: OWNER, update: OWNER }),
    },
  },
  media: {
    change: 'unused_since = now()',
    rows: {
      "id = '<avatar>'": only(OWNER, { select: SIGNED_IN }),
      "id = '<sharedPhoto>'": SHARED_READ_ONLY,
      "id = '<hiddenPhoto>'": only(OWNER),
      "id = '<scan>'": only(OWNER),
      "id = '<lostPhoto>'": only(OWNER),
      "id = '<loosePhoto>'": only(OWNER),
    },
  },
  friendships: {
    change: "status = 'accepted'",
    rows: {
      "id = '<friendship>'": only(NOBODY, { select: FRIENDS, delete: FRIENDS }),
      "id = '<request>'": only(['owner', 'requester'], {
        insert: ['requester'],
        update: OWNER,
      }),
    },
  },
  favorites: {
    change: 'created_at = now()',
    rows: {
      "user_id = '<owner>' AND recipe_id = '<shared>'": only(OWNER),
      "user_id = '<friend>'": only(['friend']),
    },
  },
  ratings: {
    change: 'stars = 1',
    rows: {
      "user_id = '<owner>' AND recipe_id = '<shared>'": only(OWNER),
      "recipe_id = '<hidden>'": only(OWNER),
      "user_id = '<friend>'": only(['friend'], { select: FRIENDS }),
    },
  },
  comments: {
    change: 'text = NULL',
    rows: {
      "id = '<ownersComment>'": only(OWNER, {
        select: FRIENDS,
        delete: NOBODY,
      }),
      "id = '<hiddenComment>'": only(OWNER, { delete: NOBODY }),
      "id = '<friendsComment>'": only(FRIENDS, {
        insert: ['friend'],
        delete: NOBODY,
      }),
    },
  },
};
