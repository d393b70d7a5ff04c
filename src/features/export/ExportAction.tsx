import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import type { RunSource } from '@/core/session/RunSource';
import { ToolbarButton } from '@/ui/ToolbarButton';
import { ExportSheet } from './ExportSheet';

/** The toolbar's Export button and its sheet. */
export function ExportAction(props: { source: RunSource; runName: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ToolbarButton label="Export" icon={Share} onPress={() => setIsOpen(true)} />
      {isOpen && <ExportSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
