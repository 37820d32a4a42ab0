import type {
  FocusEvent,
  HostInstance,
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';

/** Room under a field for its error, or for how its line was read. */
const ROOM_BELOW = 48;

/**
 * Scrolls a page for the cursor and for a dragged row. The keyboard
 * only makes the page shorter, and on iOS nothing then follows a multiline input.
 */
export class PageScroller {
  offset = 0;
  height = 0;
  private view: ScrollView | null = null;
  private contentHeight = 0;
  private content: HostInstance | null = null;
  private input: HostInstance | null = null;

  readonly scrollProps = {
    ref: (view: ScrollView | null) => void (this.view = view),
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
      this.offset = nativeEvent.contentOffset.y;
    },
    onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      const hasShrunk = layout.height < this.height;
      this.height = layout.height;
      if (hasShrunk) void this.showInput();
    },
    onContentSizeChange: (_width: number, height: number) => {
      this.contentHeight = height;
      void this.showInput({ unlessScrolledAway: true });
    },
  };

  readonly contentProps = {
    ref: (content: HostInstance | null) => void (this.content = content),
    onFocus: ({ target }: FocusEvent) => {
      // The page's buttons and its sheets' inputs report here too. Only inputs have `isFocused`.
      const isOwnInput =
        'isFocused' in target && this.content?.contains(target);
      this.input = isOwnInput ? target : null;
      void this.showInput();
    },
    onBlur: ({ target }: FocusEvent) => {
      if (target === this.input) this.input = null;
    },
  };

  /** Where a view is on the page, however far that is scrolled. */
  locate(view: HostInstance) {
    return new Promise<{ top: number; bottom: number }>(resolve => {
      if (!this.content) return;
      view.measureLayout(this.content, (_left, top, _width, height) =>
        resolve({ top, bottom: top + height }),
      );
    });
  }

  scrollBy(distance: number) {
    const end = this.contentHeight - this.height;
    this.scrollTo(Math.max(0, Math.min(this.offset + distance, end)));
  }

  scrollTo(y: number) {
    this.offset = y;
    this.view?.scrollTo({ y, animated: false });
  }

  private async showInput({ unlessScrolledAway = false } = {}) {
    if (!this.input) return;
    const { top, bottom } = await this.locate(this.input);
    if (unlessScrolledAway && top > this.offset + this.height) return;
    // Of an input that is taller than the page, the start is shown.
    const wanted = Math.min(top, bottom + ROOM_BELOW - this.height);
    if (wanted > this.offset) this.scrollTo(wanted);
  }
}
