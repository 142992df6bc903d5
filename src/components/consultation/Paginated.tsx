import { useState, type ReactNode } from 'react';

import { StepRow } from './StepRow';

interface PaginatedProps<Item> {
  /** Latest first. */
  items: readonly Item[];
  pageSize: number;
  /** Completes each button's accessible name: "Earlier days". */
  subject: string;
  /** Replaces the page number. */
  formatLabel?: (pageItems: Item[]) => string;
  children: (pageItems: Item[]) => ReactNode;
}

/** Mounts one page of `items`, so that a ten-year period renders as quickly as a short one. */
export function Paginated<Item>({
  items,
  pageSize,
  subject,
  formatLabel,
  children,
}: PaginatedProps<Item>) {
  const [selectedIndex, setSelectedIndex] = useState(0);
  const pageCount = Math.ceil(items.length / pageSize);
  // `items` can shrink while a later page is selected.
  const pageIndex = Math.min(selectedIndex, pageCount - 1);
  const pageItems = items.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize);
  return (
    <>
      {pageCount > 1 && (
        <StepRow
          subject={subject}
          label={formatLabel?.(pageItems) ?? `Page ${pageIndex + 1} of ${pageCount}`}
          hasEarlier={pageIndex < pageCount - 1}
          hasLater={pageIndex > 0}
          onStep={(direction) => setSelectedIndex(pageIndex - direction)}
        />
      )}
      {children(pageItems)}
    </>
  );
}
