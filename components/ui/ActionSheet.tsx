import type { ComponentProps } from 'react';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';

export type SheetAction = ComponentProps<typeof ListRow>;

interface ActionSheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  actions: readonly SheetAction[];
}

/** Calls `onClose` before the chosen action, so that the action can open another sheet. */
export function ActionSheet({ isOpen, onClose, title, actions }: ActionSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <ListGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            {...action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </ListGroup>
      <Button variant="ghost" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
