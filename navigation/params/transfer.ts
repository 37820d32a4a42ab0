export type TransferParams = {
  Import: undefined;
  Export: undefined;
};
