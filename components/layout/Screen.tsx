import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const FOOTER_PADDING = 12;

interface Props {
  header?: ReactNode;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The page: clear of the status bar and the keyboard, and no wider than reads well. */
export function Screen({ header, footer, children }: Props) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  // The keyboard covers the home bar, so it may cover the footer's room for that too.
  const homeBarRoom = footer ? Math.max(bottom - FOOTER_PADDING, 0) : 0;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-homeBarRoom}
      style={{ flex: 1 }}
    >
      <View
        className="w-full max-w-page flex-1 self-center bg-canvas"
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
      >
        {header}
        <View className="flex-1">{children}</View>
        {footer ? (
          <View
            className="gap-2 border-t border-separator px-gutter pt-3"
            style={{ paddingBottom: FOOTER_PADDING + homeBarRoom }}
          >
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}
