export type SyncParams = {
  SyncStatus: undefined;
  LostVersion: { recipeId: string; versionId: string };
};
