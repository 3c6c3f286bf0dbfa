import { useFollowEntitlement } from '@/lib/hooks/use-billing';

/** What runs whichever screen is open. A component of its own, so that it re-renders none. */
export function BackgroundWork() {
  useFollowEntitlement();
  return null;
}
