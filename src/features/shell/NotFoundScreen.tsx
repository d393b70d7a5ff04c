import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { MessageScreen } from '@/ui/MessageScreen';
import { TextButton } from '@/ui/TextButton';

export function NotFoundScreen(): ReactElement {
  return (
    <MessageScreen
      icon={Compass}
      title="Nothing here"
      message="This link leads to something that was deleted or never existed."
    >
      <TextButton label="Show experiments" onPress={() => router.dismissTo('/')} />
    </MessageScreen>
  );
}
