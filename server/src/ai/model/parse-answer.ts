import { UnusableAnswer } from './model-error';
import type { Question } from './question';

// A chat template may have opened the thinking itself, so only its end is sure to show.
const THINKING = /^(?!\{)[^]*?<\/think>/;

/** The answer in a model's text. Throws `UnusableAnswer` with the fault. */
export function parseAnswer<Answer>(
  text: string,
  { schema, check }: Question<Answer>,
): Answer {
  const parsed = schema.safeParse(parseJson(unwrap(text)));
  if (!parsed.success) {
    const [issue] = parsed.error.issues;
    const where = issue?.path.join('.') || 'the answer';
    throw new UnusableAnswer(`Wrong shape at ${where}: ${issue?.message}`);
  }
  const fault = check?.(parsed.data);
  if (fault) throw new UnusableAnswer(fault);
  return parsed.data;
}

/** A server that ignores the schema lets the model think aloud, chat and write Markdown. */
function unwrap(text: string): string {
  const spoken = text.trim().replace(THINKING, '');
  return spoken.slice(spoken.indexOf('{'), spoken.lastIndexOf('}') + 1);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new UnusableAnswer('It was not valid JSON.');
  }
}
