import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  icon: LucideIcon;
  onPress(): void;
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface ActionSheetProps extends Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'title' | 'description'
> {
  actions: readonly SheetAction[];
}

/** Closes itself before it runs the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {actions.map(action => (
          <Row
            key={action.label}
            {...action}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
