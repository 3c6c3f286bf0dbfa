import { MoreButton, type SheetActions } from './action-sheet';
import { type Action, IconButton } from './button';

type Props = { title: string; edit: Action; actions?: SheetActions; remove: Action };

/** The edit and more buttons of a detail screen. Deleting comes last in the sheet. */
export function RecordActions({ title, edit, actions = [], remove }: Props) {
  return (
    <>
      <IconButton icon="create-outline" {...edit} />
      <MoreButton
        title={title}
        actions={[...actions, { ...remove, icon: 'trash-outline', destructive: true }]}
      />
    </>
  );
}
