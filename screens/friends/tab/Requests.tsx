import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { RowsCard } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { useChangeFriendship } from '../../../hooks/friends/useChangeFriendship';
import type { Friendship } from '../../../shared/schemas/friends';
import { CookRow } from '../CookRow';

const SHOWN_AT_FIRST = 3;
const ANSWERS = [
  { step: 'accept', label: 'Accept', variant: 'primary' },
  { step: 'decline', label: 'Decline', variant: 'outline' },
] as const;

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

  if (direction === 'outgoing') {
    return (
      <View className="flex-row flex-wrap items-center justify-end gap-x-2 py-3">
        <CookRow
          cook={cook}
          detail="Request sent"
          className="shrink grow basis-[9rem]"
        />
        <Button
          label="Cancel"
          aria-label={`Cancel request to ${cook.displayName}`}
          variant="link"
          disabled={isPending}
          onPress={() => change({ step: 'end', id })}
        />
      </View>
    );
  }
  return (
    <View className="gap-3 py-4">
      <CookRow cook={cook} />
      <View className="flex-row flex-wrap gap-2">
        {ANSWERS.map(({ step, label, variant }) => (
          <Button
            key={step}
            compact
            label={label}
            aria-label={`${label} ${cook.displayName}`}
            variant={variant}
            className="grow"
            disabled={isPending}
            onPress={() => change({ step, id })}
          />
        ))}
      </View>
    </View>
  );
}
