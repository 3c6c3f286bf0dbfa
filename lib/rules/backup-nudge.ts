import { type Day, daysBetween } from './calendar';

const NUDGE_AFTER_DAYS = 30;

/** `changedSince` is the day of the first change that no backup holds. */
export type BackupStatus = Record<'lastBackupOn' | 'changedSince' | 'nudgeDismissedOn', Day | null>;

/** Dismissing the nudge quiets it for another month. */
export const shouldNudge = ({ changedSince, nudgeDismissedOn }: BackupStatus, today: Day) =>
  changedSince !== null && daysBetween(nudgeDismissedOn ?? changedSince, today) >= NUDGE_AFTER_DAYS;
