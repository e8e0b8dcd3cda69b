// A sheet of things to do, declared as data. Choosing one closes it.
import type { ReactNode } from 'react';
import type { Glyph } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  hint?: string;
  icon?: Glyph;
  destructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends Pick<SheetProps, 'open' | 'onClose' | 'title'> {
  /** False entries are skipped, so one can be written `allowed && {…}`. */
  actions: readonly (SheetAction | false | null | undefined)[];
}

export function ActionSheet({ actions, ...sheet }: ActionSheetProps): ReactNode {
  return (
    <Sheet {...sheet} body="rows">
      {actions
        .filter((action) => !!action)
        .map(({ label, hint, onPress, ...row }) => (
          <ListRow
            key={label}
            {...row}
            title={label}
            subtitle={hint}
            onPress={() => {
              sheet.onClose();
              onPress();
            }}
          />
        ))}
    </Sheet>
  );
}
