// Stored in notes, so it cannot change.
const BETWEEN_REMARKS = ' · ';

type Note = string | null | undefined;

const joinRemarks = (remarks: Note[]) => remarks.filter(Boolean).join(BETWEEN_REMARKS) || null;

export const withRemark = (note: Note, remark: Note) => joinRemarks([note, remark]);

export const withoutRemark = (note: Note, remark: string) =>
  joinRemarks((note ?? '').split(BETWEEN_REMARKS).filter((each) => each !== remark));
