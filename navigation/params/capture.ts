export type CaptureParams = {
  ScanNote: undefined;
  FromLink: { url?: string } | undefined;
  Fridge: undefined;
};
