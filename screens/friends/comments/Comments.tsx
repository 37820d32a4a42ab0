import { memo } from 'react';
import { Text } from '../../../components/base/Text';
import { Button } from '../../../components/controls/Button';
import { RowsCard } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { Banner } from '../../../components/states/Banner';
import { useAccount } from '../../../contexts/AccountContext';
import { useComments } from '../../../hooks/friends/useComments';
import { useOnline } from '../../../hooks/sync/useOnline';
import { hasStatus, messageOf } from '../../../services/AppError';
import type { Recipe } from '../../../shared/schemas/recipe';
import { CommentForm } from './CommentForm';
import { CommentRow } from './CommentRow';

export const Comments = memo(function Comments({
  id,
  ownerId,
  visibility,
}: Pick<Recipe, 'id' | 'ownerId' | 'visibility'>) {
  const { id: readerId } = useAccount();
  const online = useOnline();
  const { error, ...list } = useComments(id);
  // A recipe that was saved a moment ago isn't on the server yet.
  const comments = list.items ?? (hasStatus(error, 404) ? [] : undefined);
  const isOpen = visibility === 'public' || Boolean(comments?.length);
  const failed = isOpen && online && error && !hasStatus(error, 404);

  function whyNone() {
    if (!isOpen) return 'Friends can comment once this recipe is public.';
    if (comments) return 'No comments yet.';
    return online ? 'Loading comments…' : 'Needs connection';
  }

  return (
    <Section title="Comments">
      {comments?.length ? (
        <RowsCard>
          {list.hasMore && (
            <Button
              label="Show earlier comments"
              variant="link"
              className="my-1"
              busy={list.loadingMore}
              onPress={list.loadMore}
            />
          )}
          {[...comments].reverse().map(comment => (
            <CommentRow
              key={comment.id}
              comment={comment}
              removable={[comment.authorId, ownerId].includes(readerId)}
            />
          ))}
        </RowsCard>
      ) : (
        !failed && <Text tone="muted">{whyNone()}</Text>
      )}
      {failed && (
        <Banner title="Comments didn’t load" message={messageOf(error)}>
          <Button label="Try again" variant="link" onPress={list.refetch} />
        </Banner>
      )}
      {isOpen && comments && <CommentForm recipeId={id} />}
    </Section>
  );
});
