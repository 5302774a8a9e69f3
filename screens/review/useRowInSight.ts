import { useState, type Ref } from 'react';
import type {
  ScrollView,
  ScrollViewProps,
  View,
  ViewProps,
} from 'react-native';

interface RowInSight {
  scroller: ScrollViewProps & { ref: Ref<ScrollView> };
  row(index: number): ViewProps & { ref: Ref<View> };
  /** Scrolls as little as shows a row: by default, the one last used. */
  reveal(index?: number): void;
}

/** Keeps the row in use clear of the keyboard and the verdict, which both grow. */
export const useRowInSight = (): RowInSight => useState(createRowInSight)[0];

function createRowInSight(): RowInSight {
  const rows: (View | null)[] = [];
  let scroller: ScrollView | null = null;
  let inUse = -1;
  let offset = 0;
  let room = Infinity;

  function reveal(index = inUse) {
    inUse = index;
    rows[index]?.measure((_x, top, _width, height) => {
      const y = Math.min(top, Math.max(offset, top + height - room));
      if (y !== offset) {
        scroller?.scrollTo({ y });
      }
    });
  }

  return {
    reveal,
    scroller: {
      ref(view) {
        scroller = view;
      },
      scrollEventThrottle: 16,
      onScroll({ nativeEvent }) {
        offset = nativeEvent.contentOffset.y;
      },
      onLayout({ nativeEvent: { layout } }) {
        const hasShrunk = layout.height < room;
        room = layout.height;
        if (hasShrunk) {
          reveal();
        }
      },
    },
    row(index) {
      const takeUp = () => (inUse = index);
      return {
        ref(view) {
          rows[index] = view;
        },
        onFocus: takeUp,
        onTouchStart: takeUp,
      };
    },
  };
}
