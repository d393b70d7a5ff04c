import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { describePart } from '@/core/editor/describePart';
import type { Draft, DraftPart } from '@/core/editor/draft';
import { removePart } from '@/core/editor/removal';
import { IconButton } from '@/ui/IconButton';
import { type MenuItem, MenuSheet } from '@/ui/MenuSheet';
import { useEditor } from './EditorContext';
import { useRemoval } from './useRemoval';

/** A part's position in an ordered list. */
export interface PartOrder {
  index: number;
  count: number;
  move(offset: -1 | 1): Draft;
}

export function PartMenu({ part, order }: { part: DraftPart; order?: PartOrder }): ReactElement {
  const { draft, edit, openPart } = useEditor();
  const [isOpen, setIsOpen] = useState(false);
  const [requestRemoval, confirmation] = useRemoval();
  const name = describePart(draft, part);
  const isView = part.type === 'view';

  const items: MenuItem[] = [];
  if (!isView) items.push({ label: 'Edit', icon: Pencil, onPress: () => openPart(part) });
  if (order && order.index > 0) {
    items.push({ label: 'Move earlier', icon: ArrowUp, onPress: () => edit(order.move(-1)) });
  }
  if (order && order.index < order.count - 1) {
    items.push({ label: 'Move later', icon: ArrowDown, onPress: () => edit(order.move(1)) });
  }
  items.push({
    label: 'Delete',
    icon: Trash,
    isDestructive: true,
    onPress: () => requestRemoval(name, removePart(draft, part)),
  });

  return (
    <>
      <IconButton
        label={`Options for ${name}`}
        icon={Ellipsis}
        variant="quiet"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet title={name} items={items} onClose={() => setIsOpen(false)} />}
      {confirmation}
    </>
  );
}
