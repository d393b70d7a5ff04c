import { type ReactElement, useState } from 'react';
import { formatCount, parseTypedNumber } from '@/core/display/formatNumber';
import { TextField } from '@/ui/TextField';

export interface NumberLimits {
  min?: number;
  max?: number;
  isInteger?: boolean;
}

interface NumberFieldProps extends NumberLimits {
  label: string;
  caption?: string;
  value: number | null;
  /** Called for each valid number that is typed. */
  onChange(value: number): void;
}

export function NumberField({
  label,
  caption,
  value,
  onChange,
  ...limits
}: NumberFieldProps): ReactElement {
  const { min = -Infinity, max = Infinity, isInteger = false } = limits;
  /** The field's text while it is being edited or is invalid. */
  const [typedText, setTypedText] = useState<string | null>(null);

  function isValid(text: string): boolean {
    const number = parseTypedNumber(text);
    const isOfType = isInteger ? Number.isInteger(number) : Number.isFinite(number);
    return isOfType && number >= min && number <= max;
  }

  function changeText(text: string): void {
    setTypedText(text);
    if (isValid(text)) onChange(parseTypedNumber(text));
  }

  const isStarted = typedText !== null && !/^[-−]?[.,]?$/.test(typedText);
  const isInvalid = isStarted && !isValid(typedText);
  const fallback = value === null ? '' : ` Still using ${value}.`;
  return (
    <TextField
      label={label}
      caption={caption}
      error={isInvalid ? `Enter ${describeLimits(limits)}.${fallback}` : null}
      value={typedText ?? String(value ?? '')}
      onChangeText={changeText}
      onBlur={() => setTypedText(isInvalid ? typedText : null)}
      keyboardType={min < 0 ? 'numbers-and-punctuation' : 'decimal-pad'}
      returnKeyType="done"
      selectTextOnFocus
    />
  );
}

function describeLimits({ min, max, isInteger }: NumberLimits): string {
  const noun = isInteger ? 'a whole number' : 'a number';
  if (min === undefined) return noun;
  return max === undefined
    ? `${noun} from ${min} up`
    : `${noun} from ${min} to ${Number.isInteger(max) ? formatCount(max) : max}`;
}
