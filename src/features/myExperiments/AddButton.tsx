import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { IconButton } from '@/ui/IconButton';
import { type MenuItem, MenuSheet } from '@/ui/MenuSheet';
import { NEW_EXPERIMENT_ROUTE } from './editorRoutes';
import { usePickFile } from './useFileTask';

/** Home's plus button: New experiment and Import file. */
export function AddButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const picker = usePickFile(() => setIsOpen(false));
  const items: MenuItem[] = [
    {
      label: 'New experiment',
      caption: 'Choose sensors, analysis and views',
      icon: FlaskConical,
      onPress: () => router.navigate(NEW_EXPERIMENT_ROUTE),
    },
    {
      label: 'Import file',
      caption: picker.error ?? 'A shared experiment, or a recording',
      icon: FileDown,
      onPress() {
        // iOS cannot present the picker while this sheet is being dismissed.
        setIsOpen(true);
        void picker.start();
      },
    },
  ];
  return (
    <>
      <IconButton label="Add" icon={Plus} variant="primary" onPress={() => setIsOpen(true)} />
      {isOpen && <MenuSheet title="Add" items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
