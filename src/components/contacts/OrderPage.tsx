import { startTransition, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';

import { SLIDE_TOLERANCE } from '../../constants/motion';
import { usePlatform } from '../../contexts/PlatformContext';
import { useToaster } from '../../contexts/ToastContext';
import type { Result } from '../../domain/refusal';
import { AppText } from '../common/AppText';
import { PAGE_CONTENT_STYLE } from '../common/Page';
import { StackPage } from '../common/StackPage';
import { useSlideTolerance } from '../common/useSlideTolerance';
import { OrderRow } from './OrderRow';

interface OrderItem {
  id: string;
  label: string;
}

interface OrderPageProps {
  title: string;
  hint: string;
  items: OrderItem[];
  onReorder: (orderedIds: string[]) => Promise<Result<unknown>>;
}

/** Reorders `items` by drag or by button, saving after each move. */
export function OrderPage({ title, hint, items: storedItems, onReorder }: OrderPageProps) {
  const { feedback } = usePlatform();
  const toaster = useToaster();
  const slideTolerance = useSlideTolerance();
  // An active pan cancels the press under the finger, so it must not activate on a short slide.
  const [panGesture] = useState(() => Gesture.Pan().minDistance(SLIDE_TOLERANCE));
  // Shown during the save. Without it a dropped row would jump back until the store updates.
  const [pendingItems, setPendingItems] = useState<OrderItem[] | null>(null);
  const items = pendingItems ?? storedItems;

  async function moveItem(fromIndex: number, toIndex: number) {
    const reorderedItems = reorderItems(items, fromIndex, toIndex);
    setPendingItems(reorderedItems);
    const result = await onReorder(reorderedItems.map(({ id }) => id));
    // `storedItems` arrives in a transition, and both changes must commit together.
    startTransition(() => setPendingItems(null));
    if (!result.ok) return toaster.showError(result.refusal.message);
    feedback.vibrate('success');
    feedback.announce(`Moved to position ${toIndex + 1} of ${items.length}`);
  }

  return (
    <StackPage title={title} hasOwnScroll>
      <ReorderableList
        {...slideTolerance}
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <OrderRow
            label={item.label}
            index={index}
            rowCount={items.length}
            onMove={(toIndex) => moveItem(index, toIndex)}
          />
        )}
        onReorder={({ from, to }) => void moveItem(from, to)}
        panGesture={panGesture}
        ListHeaderComponent={
          <AppText tone="muted" maxScale={1.3}>
            {hint}
          </AppText>
        }
        alwaysBounceVertical={false}
        contentContainerStyle={PAGE_CONTENT_STYLE}
      />
    </StackPage>
  );
}
