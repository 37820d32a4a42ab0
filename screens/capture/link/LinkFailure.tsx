import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/states/Banner';
import { useStack } from '../../../navigation/types';
import { blankDraft } from '../../../services/ai/blankDraft';
import type { CaptureJob } from '../../../services/ai/captureRunners';
import { withoutPassword } from '../../../shared/links/withoutPassword';

const CHECK_THE_LINK = 'Check the link, or try again later.';

const ADVICE: Record<string, string> = {
  site_refused: 'You can still copy the recipe from your browser.',
  no_recipe: 'If you can see one there, copy it from your browser.',
  site_unreachable: CHECK_THE_LINK,
  page_not_found: CHECK_THE_LINK,
};

export function LinkFailure({ job }: { job: CaptureJob<'link'> }) {
  const stack = useStack();
  const { error = '', errorCode = '' } = job;
  const sourceUrl = withoutPassword(job.input.url);
  const draft = blankDraft({ sourceType: 'link', sourceUrl });
  return (
    <Banner title={error} message={ADVICE[errorCode]}>
      <Button
        label="Paste the text instead"
        variant="link"
        onPress={() => stack.replace('Editor', { draft, paste: true })}
      />
    </Banner>
  );
}
