import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { RowsCard } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { useChangeFriendship } from '../../../hooks/friends/useChangeFriendship';
import type { Friendship } from '../../../shared/schemas/friends';
import { CookRow } from '../CookRow';

const SHOWN_AT_FIRST = 4;

export function Requests({ requests }: { requests: Friendship[] }) {
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? requests : requests.slice(0, SHOWN_AT_FIRST);
  if (requests.length === 0) return null;

  return (
    <Section
      title="Requests"
      action={
        shown.length < requests.length && (
          <Button
            label={`Show all ${requests.length}`}
            variant="link"
            onPress={() => setShowsAll(true)}
          />
        )
      }
    >
      <RowsCard>
        {shown.map(request => (
          <RequestRow key={request.id} request={request} />
        ))}
      </RowsCard>
    </Section>
  );
}

function RequestRow({
  request: { id, cook, direction },
}: {
  request: Friendship;
}) {
  const { mutate: change, isPending } = useChangeFriendship();
  const incoming = direction === 'incoming';

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2 py-3">
      <CookRow
        cook={cook}
        detail={incoming ? undefined : 'Request sent'}
        className="shrink grow basis-[9rem]"
      />
      {incoming ? (
        <View className="flex-row items-center gap-1">
          <Button
            compact
            label="Accept"
            aria-label={`Accept ${cook.displayName}`}
            variant="tinted"
            disabled={isPending}
            onPress={() => change({ step: 'accept', id })}
          />
          <IconButton
            icon={X}
            label={`Decline ${cook.displayName}`}
            tone="muted"
            className="-mr-2"
            disabled={isPending}
            onPress={() => change({ step: 'decline', id })}
          />
        </View>
      ) : (
        <Button
          label="Cancel"
          aria-label={`Cancel request to ${cook.displayName}`}
          variant="link"
          disabled={isPending}
          onPress={() => change({ step: 'end', id })}
        />
      )}
    </View>
  );
}
