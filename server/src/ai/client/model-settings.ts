export interface ModelSettings {
  /** Ends in `/v1`. */
  url: string;
  name?: string;
  apiKey?: string;
  contextTokens: number;
  parallelCalls: number;
}
