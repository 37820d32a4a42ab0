import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/base/Text';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { useChangeFriendship } from '../../../hooks/friends/useChangeFriendship';
import type { CookProfile } from '../../../shared/schemas/friends';
import { CookHeading } from './CookHeading';

export function NonFriend({ cook }: { cook: CookProfile }) {
  return (
    <View className="w-full max-w-dialog gap-6 self-center">
      <CookHeading cook={cook} />
      <NextStep cook={cook} />
    </View>
  );
}

function NextStep({ cook: { username, friendship } }: { cook: CookProfile }) {
  const { mutate: change, isPending } = useChangeFriendship();

  if (!friendship) {
    return (
      <StepCard title="You aren’t friends yet">
        <Button
          label="Add friend"
          busyLabel="Sending…"
          icon={UserRoundPlus}
          busy={isPending}
          onPress={() => change({ step: 'ask', username })}
        />
      </StepCard>
    );
  }

  const { id, direction } = friendship;
  return direction === 'outgoing' ? (
    <StepCard title="Request sent">
      <Button
        label="Cancel request"
        variant="outline"
        disabled={isPending}
        onPress={() => change({ step: 'end', id })}
      />
    </StepCard>
  ) : (
    <StepCard title="Wants to be your friend">
      <Button
        label="Accept"
        disabled={isPending}
        onPress={() => change({ step: 'accept', id })}
      />
      <Button
        label="Decline"
        variant="outline"
        disabled={isPending}
        onPress={() => change({ step: 'decline', id })}
      />
    </StepCard>
  );
}

function StepCard({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card className="gap-2">
      <View aria-live="polite" className="gap-1 pb-2.5 pt-1">
        <Text variant="heading" className="text-center">
          {title}
        </Text>
        <Text tone="muted" className="text-center">
          Friends can see, rate and comment on each other’s public recipes.
        </Text>
      </View>
      {children}
    </Card>
  );
}
