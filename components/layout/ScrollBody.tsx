import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { useScrollProps, type Refresh } from './useScrollProps';

interface Props {
  ref?: Ref<ScrollView>;
  onRefresh?: Refresh;
  /** 0 for a page that holds no control, so that a keyboard can still scroll it. */
  tabIndex?: 0;
  children: ReactNode;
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
