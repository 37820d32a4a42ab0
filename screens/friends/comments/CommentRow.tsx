import Trash from 'lucide-react-native/icons/trash';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/base/Icon';
import { Text } from '../../../components/base/Text';
import { Touchable } from '../../../components/base/Touchable';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { Avatar } from '../../../components/pictures/Avatar';
import { useRemoveComment } from '../../../hooks/friends/useRemoveComment';
import type { Comment } from '../../../shared/schemas/comment';
import { timeAgo } from '../timeAgo';

export const CommentRow = memo(function CommentRow({
  comment,
  removable,
}: {
  comment: Comment;
  removable: boolean;
}) {
  const { author, text, deleted, createdAt } = comment;
  if (deleted)
    return (
      <Text variant="small" className="py-3.5">
        Comment removed
      </Text>
    );

  return (
    <View className="gap-1.5 py-3">
      <View className="min-h-touch flex-row items-center gap-2.5">
        <Avatar profile={author} size={36} />
        <View className="flex-1">
          <Text variant="smallLabel" tone="strong" numberOfLines={2}>
            {author.displayName}
          </Text>
          <Text variant="small">{timeAgo(createdAt)}</Text>
        </View>
        {removable && <RemoveButton comment={comment} />}
      </View>
      <Text selectable>{text}</Text>
    </View>
  );
});

function RemoveButton({ comment: { id, author } }: { comment: Comment }) {
  const removal = useRemoveComment();
  const [asking, setAsking] = useState(false);

  function remove() {
    setAsking(false);
    removal.mutate(id);
  }

  return (
    <>
      <Touchable
        aria-label={`Remove comment by ${author.displayName}`}
        className="-mr-3 items-center justify-center"
        disabled={removal.isPending}
        onPress={() => setAsking(true)}
      >
        <Icon glyph={Trash} size={17} tone="muted" />
      </Touchable>
      <ConfirmDialog
        destructive
        title="Remove this comment?"
        message="Its words are erased for everyone."
        confirmLabel="Remove comment"
        visible={asking}
        onClose={() => setAsking(false)}
        onConfirm={remove}
      />
    </>
  );
}
