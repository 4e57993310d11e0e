import { compact, uniqBy } from 'es-toolkit';
import { Activity, type ReactNode } from 'react';

interface Props<Item> {
  currentItem: Item;
  upcomingItem: Item | undefined;
  /** Items with the same key reuse one set of views, which is faster than mounting a second. */
  getLayoutKey(item: Item): string;
  renderItem(item: Item): ReactNode;
}

/** Shows `currentItem`, and renders `upcomingItem` hidden, at idle priority, so that showing it mounts nothing. */
export function Prerenderer<Item extends object>({
  currentItem,
  upcomingItem,
  getLayoutKey,
  renderItem,
}: Props<Item>) {
  return uniqBy(compact([currentItem, upcomingItem]), getLayoutKey).map(
    item => (
      <Activity
        key={getLayoutKey(item)}
        mode={item === currentItem ? 'visible' : 'hidden'}
      >
        {renderItem(item)}
      </Activity>
    ),
  );
}
