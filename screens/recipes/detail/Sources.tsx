import ExternalLink from 'lucide-react-native/icons/external-link';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { Linking } from 'react-native';
import { RowsCard } from '../../../components/layout/Card';
import { LinkRow } from '../../../components/layout/LinkRow';
import { useToast } from '../../../components/overlays/Toast';
import { useStack } from '../../../navigation/types';
import type { Draft } from '../../../shared/schemas/recipe';

export function Sources({
  recipe: { sourceUrl, sourceImageUrl },
}: {
  recipe: Draft;
}) {
  const stack = useStack();
  const toast = useToast();
  if (!sourceUrl && !sourceImageUrl) return null;

  return (
    <RowsCard>
      {sourceUrl && (
        <LinkRow
          role="link"
          icon={ExternalLink}
          title="Original page"
          detail={sourceUrl.replace(/^https?:\/\/(www\.)?/i, '')}
          onPress={() =>
            Linking.openURL(sourceUrl).catch(() =>
              toast('That link couldn’t be opened'),
            )
          }
        />
      )}
      {sourceImageUrl && (
        <LinkRow
          icon={NotebookPen}
          title="Scanned note"
          detail="Only you can see it"
          onPress={() => stack.navigate('SourceNote', { url: sourceImageUrl })}
        />
      )}
    </RowsCard>
  );
}
