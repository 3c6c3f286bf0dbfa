export const backup = {
  backUp: 'Back up now',
  last: 'Last backup made {{date}}',
  never: 'No backup yet',
  fileName: 'Doorbook-backup-{{today}}',
  made: 'Backup made. It protects you once a copy is somewhere other than this device.',
  madeWithMissing_one:
    'Backup made, without {{count}} attachment whose file is missing from this device.',
  madeWithMissing_other:
    'Backup made, without {{count}} attachments whose files are missing from this device.',
  tooLargeToWrite:
    'Your books are over the limit for one backup: 4 GB in 65,000 files. Delete some attachments first.',
  nudge: 'Your changes have gone a month without a backup.',

  restore: 'Restore from backup',
  restoreCaption: 'Replaces everything on this device',
  checking: 'Checking the backup',
  restoring: 'Restoring',
  confirmTitle: 'Restore the backup of {{date}}?',
  confirmMessage:
    "It holds {{records}}. It replaces everything in Doorbook on this device, which can't be undone.",
  noRecords: 'no records',
  confirm: 'Restore',
  restored: 'Your books are restored.',

  cutOff: 'That backup is cut off. Download or copy it again. Nothing was changed.',
  damaged: 'That backup is damaged. Try another copy. Nothing was changed.',
  foreign: 'That file is not a Doorbook backup. Nothing was changed.',
  newer:
    'That backup was made by a newer version of Doorbook. Update the app first. Nothing was changed.',
  unsafePath:
    'That backup names a file outside its own folder, so it is not safe to restore. Nothing was changed.',
  tooLarge:
    'That backup unpacks to more than the limit: 4 GB in all, 256 MB of records, 20 MB a file. Nothing was changed.',
} as const;
