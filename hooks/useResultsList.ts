import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type Ref } from 'react';

const keyExtractor = (item: { id: string }) => item.id;
// FlashList would otherwise hold the old first row in place and hide new ones.
const UNANCHORED = { disabled: true };

/** Props for a list of search results, which starts at the top for each query. */
export function useResultsList<Item extends { id: string }>(
  query: string,
): Partial<FlashListProps<Item>> & { ref: Ref<FlashListRef<Item>> } {
  const ref = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    ref.current?.scrollToTop();
  }, [query]);
  return {
    ref,
    keyExtractor,
    maintainVisibleContentPosition: UNANCHORED,
    keyboardShouldPersistTaps: 'handled',
  };
}
