import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useScrollProps, type Refresh } from './useScrollProps';

interface Props extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  onRefresh?: Refresh;
}

const stacked = { flexGrow: 1, gap: 20, paddingTop: 4 };

/** A screen's scrolling content, with a section's gap between its children. */
export function ScrollBody({ onRefresh, ...rest }: Props) {
  const { contentContainerStyle, ...scroll } = useScrollProps(onRefresh);
  return (
    <ScrollView
      contentContainerStyle={[contentContainerStyle, stacked]}
      {...scroll}
      {...rest}
    />
  );
}
