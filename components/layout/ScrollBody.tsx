import {
  createContext,
  use,
  useImperativeHandle,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, View } from 'react-native';
import { PageScroller } from './PageScroller';
import { useScrollProps, type Refresh } from './useScrollProps';

const ScrollerContext = createContext(new PageScroller());

export const usePageScroller = () => use(ScrollerContext);

interface Props {
  ref?: Ref<PageScroller>;
  onRefresh?: Refresh;
  /** 0 for a page that holds no control, so that a keyboard can still scroll it. */
  tabIndex?: 0;
  children: ReactNode;
}

/** A screen's scrolling content, with a section's gap between its children. */
export function ScrollBody({ ref, onRefresh, tabIndex, children }: Props) {
  const [scroller] = useState(() => new PageScroller());
  const { contentContainerStyle, ...scroll } = useScrollProps(onRefresh);
  useImperativeHandle(ref, () => scroller, [scroller]);

  return (
    <ScrollerContext value={scroller}>
      <ScrollView
        tabIndex={tabIndex}
        contentContainerStyle={[contentContainerStyle, { flexGrow: 1 }]}
        {...scroll}
        {...scroller.scrollProps}
      >
        <View
          collapsable={false}
          className="grow gap-5"
          {...scroller.contentProps}
        >
          {children}
        </View>
      </ScrollView>
    </ScrollerContext>
  );
}
