import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Text } from '../../../components/base/Text';
import { Button } from '../../../components/controls/Button';
import { FormField } from '../../../components/fields/FormField';
import { DiscardGuard } from '../../../components/overlays/DiscardGuard';
import { useAddComment } from '../../../hooks/friends/useAddComment';
import { useOnline } from '../../../hooks/sync/useOnline';
import { messageOf } from '../../../services/AppError';
import {
  COMMENT_LIMIT,
  commentWriteSchema,
} from '../../../shared/schemas/comment';

const COUNT_FROM = COMMENT_LIMIT - 100;

export function CommentForm({ recipeId }: { recipeId: string }) {
  const online = useOnline();
  const addComment = useAddComment(recipeId);
  const { control, handleSubmit, setError, reset } = useForm({
    resolver: zodResolver(commentWriteSchema),
    defaultValues: { text: '' },
  });
  const { length } = useWatch({ control, name: 'text' }).trim();
  const count = length >= COUNT_FROM ? `${length} of ${COMMENT_LIMIT}` : '';

  const post = handleSubmit(({ text }) =>
    addComment.mutate(text, {
      onSuccess: () => reset(),
      onError: error => setError('text', { message: messageOf(error) }),
    }),
  );

  return (
    <View className="gap-2">
      <FormField
        hideLabel
        multiline
        control={control}
        name="text"
        label="Comment"
        placeholder="Write a comment"
        readOnly={addComment.isPending}
      />
      <View className="flex-row flex-wrap items-center justify-end gap-x-3">
        <Text
          variant="small"
          tone={length > COMMENT_LIMIT ? 'danger' : 'muted'}
        >
          {online ? count : 'Needs connection'}
        </Text>
        <Button
          compact
          label="Post comment"
          busyLabel="Posting…"
          variant="dark"
          busy={addComment.isPending}
          disabled={!online || length === 0}
          onPress={post}
        />
      </View>
      <DiscardGuard
        active={length > 0}
        title="Discard your comment?"
        message="It hasn’t been posted."
      />
    </View>
  );
}
