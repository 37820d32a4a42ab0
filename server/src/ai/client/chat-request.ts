import { dataAsJson } from '../model/data-as-json';
import type { ModelRequest } from '../model/language-model';

/** The body of `POST /v1/chat/completions`. */
export function toChatRequest(request: ModelRequest, model?: string) {
  return {
    model,
    messages: [
      { role: 'system', content: request.instructions },
      { role: 'user', content: userContent(request) },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: { name: request.task, strict: true, schema: request.schema },
    },
    stream: true,
    max_tokens: request.maxTokens,
    temperature: request.temperature,
    // Ollama turns thinking off by the first, llama-server and vLLM by the second.
    reasoning_effort: 'none',
    chat_template_kwargs: { enable_thinking: false },
  };
}

function userContent({ data, image }: ModelRequest) {
  const text = dataAsJson(data);
  if (!image) return text;
  const url = `data:image/jpeg;base64,${image.toString('base64')}`;
  return [
    { type: 'image_url', image_url: { url } },
    { type: 'text', text },
  ];
}
