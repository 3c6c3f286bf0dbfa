import type { Database } from '@/lib/db/database';
import { leavingNoStrayFiles } from '@/lib/files/stray-files';
import type { Day } from '@/lib/rules/calendar';
import { useServices } from '@/lib/services/services';
import type { Attachment } from '@/lib/validations/attachment';

import { useWrite } from './use-write';

/** A write that can add attachments, or delete the records that hold them. */
export function useWriteWithFiles<Input, Result>(
  write: (db: Database, input: Input, today: Day) => Result,
  attachmentsOf?: (input: Input) => Attachment[],
) {
  const { files } = useServices();
  return useWrite((db, input: Input, today) =>
    leavingNoStrayFiles(db, files, async () => {
      for (const { pickedUri, fileUri } of attachmentsOf?.(input) ?? []) {
        if (pickedUri) await files.copy(pickedUri, files.documentUri(fileUri));
      }
      return write(db, input, today);
    }),
  );
}
