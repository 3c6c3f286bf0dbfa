import { useTranslation } from 'react-i18next';

import { closeOverlay, openOverlay } from '@/lib/stores/overlay';

import { type Action, IconButton } from './button';
import { RowsCard } from './card';
import { IconTile } from './icon-tile';
import { Sheet } from './sheet';
import { Tappable } from './tappable';
import { Text } from './text';

type SheetAction = Required<Action> & { destructive?: boolean };

/** `false` stands for an action that does not apply just now. */
export type SheetActions = (SheetAction | false)[];

type Props = { title: string; actions: SheetActions };

export function openActions({ title, actions }: Props) {
  openOverlay(
    <Sheet title={title}>
      <RowsCard>
        {actions.map((action) => action && <ActionRow key={action.label} {...action} />)}
      </RowsCard>
    </Sheet>,
  );
}

export function MoreButton(props: Props) {
  const { t } = useTranslation();
  return (
    <IconButton
      label={t('common.moreActions')}
      icon="ellipsis-vertical"
      onPress={() => openActions(props)}
    />
  );
}

function ActionRow({ label, icon, destructive, onPress }: SheetAction) {
  return (
    <Tappable
      aria-label={label}
      onPress={() => {
        closeOverlay();
        onPress();
      }}
      className="flex-row items-center gap-3 px-3 py-2.5"
    >
      <IconTile icon={icon} tone={destructive ? 'danger' : 'muted'} />
      <Text variant="heading" tone={destructive ? 'danger' : 'ink'} className="flex-1">
        {label}
      </Text>
    </Tappable>
  );
}
