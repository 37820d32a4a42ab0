import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/base/Text';
import { BrandMark } from '../../components/brand/BrandMark';
import { BackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ErrorBanner } from '../../components/states/ErrorBanner';

interface Props {
  title: string;
  lead: string;
  /** The first screen shows the mark, and the others a way back. */
  first?: boolean;
  error: unknown;
  children: ReactNode;
}

export function AuthPage({ title, lead, first, error, children }: Props) {
  return (
    <Screen header={first ? undefined : <BackHeader />}>
      <ScrollBody>
        <View className="w-full max-w-dialog grow justify-center gap-4 self-center py-4">
          <View className="items-center gap-2 pb-4">
            <BrandMark size={first ? 76 : 56} />
            <Text
              role="heading"
              variant={first ? 'hero' : 'title'}
              className="pt-2 text-center"
            >
              {title}
            </Text>
            <Text tone="muted" className="text-center">
              {lead}
            </Text>
          </View>
          <ErrorBanner error={error} />
          {children}
        </View>
      </ScrollBody>
    </Screen>
  );
}
