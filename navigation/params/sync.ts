export type SyncParams = {
  SyncStatus: undefined;
};
