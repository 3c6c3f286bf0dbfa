import type { Database } from '@/lib/db/database';
import { writeWithFiles } from '@/lib/files/attachments';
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
    writeWithFiles(db, files, attachmentsOf?.(input) ?? [], () => write(db, input, today)),
  );
}
