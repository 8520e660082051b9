import type { ReactElement } from 'react';
import { Column } from './Column';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  isDestructive?: boolean;
}

interface ActionSheetProps {
  isVisible: boolean;
  onClose: () => void;
  title?: string;
  /** `false` entries are skipped, so an action can be conditional. */
  actions: readonly (SheetAction | false)[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <Column gap="none">
        {actions
          .filter((action) => action !== false)
          .map(({ label, onPress, ...rowProps }) => (
            <ListRow
              key={label}
              {...rowProps}
              title={label}
              trailing={null}
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
            />
          ))}
      </Column>
    </Sheet>
  );
}
