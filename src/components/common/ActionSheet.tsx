import type { IconName } from '@/constants/icons';
import type { Tint } from '@/constants/tokens';

import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  title: string;
  description?: string;
  icon: IconName;
  tint?: Tint;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** The owner replaces this sheet with another, so onClose is not called. */
  opensStep?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  onClose: () => void;
}

/** A sheet of actions that closes when one is chosen. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps) {
  return (
    <Sheet title={title} onClose={onClose} isFullWidth>
      {actions.map(({ onPress, opensStep, ...row }) => (
        <ListRow
          key={row.title}
          {...row}
          trailing={null}
          onPress={() => {
            if (!opensStep) onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
