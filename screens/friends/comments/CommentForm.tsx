import { zodResolver } from '@hookform/resolvers/zod';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { FormField } from '../../../components/fields/FormField';
import { DiscardGuard } from '../../../components/overlays/DiscardGuard';
import { Spinner } from '../../../components/states/Spinner';
import { useAddComment } from '../../../hooks/friends/useAddComment';
import { useOnline } from '../../../hooks/sync/useOnline';
import { messageOf } from '../../../services/AppError';
import {
  COMMENT_LIMIT,
  commentWriteSchema,
} from '../../../shared/schemas/comment';

const COUNT_FROM = COMMENT_LIMIT - 100;
// A longer comment scrolls, so that the field fits above a small phone's keyboard.
const FIVE_LINES = { maxHeight: 136 };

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
    <>
      <FormField
        hideLabel
        multiline
        control={control}
        name="text"
        label="Comment"
        placeholder="Write a comment"
        hint={online ? count : 'Needs connection'}
        style={FIVE_LINES}
        readOnly={addComment.isPending}
        trailing={
          <View className="m-0.5 h-touch w-touch justify-center self-end">
            {addComment.isPending ? (
              <Spinner />
            ) : (
              <IconButton
                icon={SendHorizontal}
                label="Post comment"
                tone="accent"
                disabled={!online || length === 0}
                onPress={post}
              />
            )}
          </View>
        }
      />
      <DiscardGuard
        active={length > 0}
        title="Discard your comment?"
        message="It hasn’t been posted."
      />
    </>
  );
}
