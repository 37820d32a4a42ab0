import { useState } from 'react';
import { Keyboard } from 'react-native';
import { newId } from '../../services/newId';
import { pickLink } from '../../shared/links/pickLink';
import { linkRequestSchema } from '../../shared/schemas/link';
import type { CapturedDraft } from '../../shared/schemas/recipe';
import { useAiJob } from './useAiJob';

/** Text that was shared or pasted shrinks to the link in it. */
const linkOrText = (text: string) =>
  (/\S\s+\S/.test(text) && pickLink(text)) || text;

export function useLinkImport(
  opened: { url?: string; jobId?: string },
  onDraft: (draft: CapturedDraft) => void,
) {
  const [id] = useState(opened.jobId ?? newId);
  const { job, start, remove } = useAiJob('link', {
    id,
    forgetOnLeaving: true,
    onDone({ draft }) {
      if (!draft) return;
      onDraft(draft);
      remove();
    },
  });
  const [text, setText] = useState(
    job?.input.url ?? linkOrText(opened.url ?? ''),
  );
  const [problem, setProblem] = useState<string>();

  function submit(again: boolean) {
    const { data, error } = linkRequestSchema.safeParse({ url: text });
    if (error) return setProblem(error.issues[0]?.message);
    Keyboard.dismiss();
    return start({ ...data, again });
  }

  return {
    job,
    text,
    problem,
    duplicateOf: job?.result?.duplicateOf,
    change: (typed: string) => {
      setText(linkOrText(typed));
      setProblem(undefined);
      if (job) remove();
    },
    submit: () => submit(false),
    addAnother: () => submit(true),
    cancel: remove,
  };
}
