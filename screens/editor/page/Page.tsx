import { createContext, use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { PageScroller } from './PageScroller';

const ScrollerContext = createContext(new PageScroller());

export const usePageScroller = () => use(ScrollerContext);

/** The Editor's scrolling page. It keeps the field being typed in above the keyboard. */
export function Page({ children }: { children: ReactNode }) {
  const [scroller] = useState(() => new PageScroller());
  return (
    <ScrollerContext value={scroller}>
      <ScrollBody {...scroller.scrollProps}>
        <View collapsable={false} className="gap-5" {...scroller.contentProps}>
          {children}
        </View>
      </ScrollBody>
    </ScrollerContext>
  );
}
