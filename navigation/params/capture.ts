export type CaptureParams = {
  /** `jobId` returns to a note or a link that is already being read. */
  ScanNote: { jobId?: string } | undefined;
  FromLink: { url?: string; jobId?: string } | undefined;
  Fridge: undefined;
};
