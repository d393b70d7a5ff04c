import { type ReactElement, useState } from 'react';
import { MAX_REMOTE_PORT, MIN_REMOTE_PORT, remotePortSchema } from '@/storage/settings';
import { Sheet } from '@/ui/Sheet';
import { TextButton } from '@/ui/TextButton';
import { TextField } from '@/ui/TextField';

interface RemotePortSheetProps {
  port: number;
  onChange(port: number): void;
  onClose(): void;
}

export function RemotePortSheet({ port, onChange, onClose }: RemotePortSheetProps): ReactElement {
  const [text, setText] = useState(String(port));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const result = remotePortSchema.safeParse(text);

  function submitPort(): void {
    if (!result.success) return setHasSubmitted(true);
    onChange(result.data);
    onClose();
  }

  return (
    <Sheet
      title="Remote port"
      onClose={onClose}
      footer={<TextButton label="Save port" onPress={submitPort} />}
    >
      <TextField
        label="Port"
        caption="The number after the colon in the remote address. Change it only if your network blocks this one."
        error={
          hasSubmitted && !result.success
            ? `Enter a whole number from ${MIN_REMOTE_PORT} to ${MAX_REMOTE_PORT}.`
            : null
        }
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitPort}
        inputMode="numeric"
        selectTextOnFocus
      />
    </Sheet>
  );
}
