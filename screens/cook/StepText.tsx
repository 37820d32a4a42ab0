import { Fragment } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/base/Text';
import type { CookStep } from '../../services/cooking/layOutRecipe';
import { findTimes } from '../../services/cooking/timerPlans';

/** The step in large type, with its times picked out. */
export function StepText({ step: { section, text } }: { step: CookStep }) {
  const times = findTimes(text);
  return (
    <View className="gap-2">
      {section ? (
        <Text role="heading" variant="headline" tone="accent">
          {section}
        </Text>
      ) : null}
      <Text variant="reading">
        {text.slice(0, times[0]?.start)}
        {times.map((time, position) => (
          <Fragment key={time.start}>
            <Text variant="reading" tone="accent">
              {time.text}
            </Text>
            {text.slice(time.end, times[position + 1]?.start)}
          </Fragment>
        ))}
      </Text>
    </View>
  );
}
