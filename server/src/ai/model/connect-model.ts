import { ChatClient } from '../client/chat-client';
import type { ModelSettings } from '../client/model-settings';
import type { LanguageModel } from './language-model';
import { NoModel } from './no-model';

export function connectModel({
  url,
  ...settings
}: Omit<ModelSettings, 'url'> & { url?: string }): LanguageModel {
  return url ? new ChatClient({ url, ...settings }) : new NoModel();
}
