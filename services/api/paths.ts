const profile = (username: string) =>
  `/profiles/${encodeURIComponent(username)}`;

/** Every address of the API that the app calls. */
export const paths = {
  health: '/health',
  sync: '/sync',

  signUp: '/auth/signup',
  signIn: '/auth/login',
  refresh: '/auth/refresh',
  signOut: '/auth/logout',
  wasDeleted: '/auth/deleted',
  forgotPassword: '/auth/forgot',
  resetPassword: '/auth/reset',
  changePassword: '/auth/password',

  me: '/me',
  export: '/me/export',
  imports: '/imports',

  recipe: (id: string) => `/recipes/${id}`,
  visibility: (id: string) => `/recipes/${id}/visibility`,
  favorite: (id: string) => `/recipes/${id}/favorite`,
  rating: (id: string) => `/recipes/${id}/rating`,
  copy: (id: string) => `/recipes/${id}/copy`,
  lostVersion: (id: string, versionId: string) =>
    `/recipes/${id}/lost-versions/${versionId}`,
  comments: (id: string) => `/recipes/${id}/comments`,
  comment: (id: string) => `/comments/${id}`,
  category: (id: string) => `/categories/${id}`,

  menu: (id: string) => `/menus/${id}`,
  shoppingItem: (menuId: string, itemId: string) =>
    `/menus/${menuId}/shopping-items/${itemId}`,

  friendships: '/friendships',
  friendship: (id: string) => `/friendships/${id}`,
  feed: '/feed',
  friendFavorites: '/feed/favorites',
  profile,
  profileRecipes: (username: string) => `${profile(username)}/recipes`,

  media: '/media',
  mediaFromUrl: '/media/from-url',

  aiScan: '/ai/scan',
  aiLink: '/ai/link',
  aiFridge: '/ai/fridge',
  aiSuggest: '/ai/suggest',
  aiRecipe: '/ai/recipe',
  aiMenu: '/ai/menu',
  aiMenuReplace: '/ai/menu/replace',
  aiMenuPrice: '/ai/menu/price',
} as const;
