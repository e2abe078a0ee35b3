import type { ReactElement } from 'react';
import { ListRow, type IconName } from '../ui';

export interface SheetAction {
  icon: IconName;
  label: string;
  danger?: boolean;
  run: () => unknown;
}

interface ActionRowsProps {
  /** Those that are falsy do not apply. */
  actions: (SheetAction | false | null | undefined)[];
  onClose: () => void;
}

/** A sheet's rows, each of which closes the sheet and then acts. */
export function ActionRows({ actions, onClose }: ActionRowsProps): ReactElement[] {
  return actions.flatMap((action) => {
    if (!action) return [];
    const { run, ...row } = action;
    const act = (): void => {
      onClose();
      run();
    };
    return <ListRow key={row.label} {...row} trailing={null} onPress={act} />;
  });
}
