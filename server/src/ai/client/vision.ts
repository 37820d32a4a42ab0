import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import type { ModelSettings } from './model-settings';
import { Refusal } from './refusal';

interface Description {
  /** llama-server's `/props`. */
  modalities?: { vision?: boolean };
  /** Ollama's `/api/show`. */
  capabilities?: string[];
}

/**
 * Ollama drops a picture that its model can't see, and the model then invents
 * a recipe, so we ask first. vLLM has neither route, and refuses by itself.
 */
export async function isBlind(
  http: AxiosInstance,
  { url, name: model }: ModelSettings,
  signal: AbortSignal,
): Promise<boolean> {
  const baseURL = url.replace(/\/v1\/?$/, '');
  const describe = async (request: AxiosRequestConfig) => {
    const { status, data } = await http.request<Description | null>({
      ...request,
      baseURL,
      signal,
    });
    if (status >= 500) throw new Refusal(status, JSON.stringify(data));
    return data;
  };

  const llama = await describe({ url: '/props', params: { model } });
  if (llama?.modalities) return !llama.modalities.vision;

  const ollama = await describe({
    method: 'post',
    url: '/api/show',
    data: { model },
  });
  return ollama?.capabilities?.includes('vision') === false;
}
