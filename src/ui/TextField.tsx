import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorText } from './ErrorText';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

interface TextFieldProps extends Omit<InputProps, 'isInvalid'> {
  caption?: string;
  /** Replaces the caption. */
  error?: string | null;
}

export function TextField({ caption, error, ...props }: TextFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="label">{props.label}</Text>
      <Input isInvalid={Boolean(error)} {...props} />
      {error ? <ErrorText>{error}</ErrorText> : null}
      {caption && !error ? (
        <Text variant="caption" tone="secondaryText">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
