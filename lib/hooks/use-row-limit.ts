import { useState } from 'react';

const ROWS_PER_STEP = 24;

/** How many rows a section shows, which "Show more" raises. */
export function useRowLimit(initial: number) {
  const [limit, setLimit] = useState(initial);
  return { limit, showMore: () => setLimit(limit + ROWS_PER_STEP) };
}

export type RowLimit = ReturnType<typeof useRowLimit>;
