import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';

import { Tappable } from './tappable';

type Props = PropsWithChildren<{ selected?: boolean; onPress: () => void }>;

/** One record in a list. `selected` marks the one whose detail stands beside the list. */
export function ItemCard({ selected, onPress, children }: Props) {
  return (
    <Tappable
      aria-selected={selected}
      onPress={() => onPress()}
      className={clsx('rounded-card border bg-card', selected ? 'border-accent' : 'border-outline')}
    >
      {children}
    </Tappable>
  );
}
