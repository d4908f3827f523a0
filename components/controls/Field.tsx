import type { ReactNode } from 'react';
import { View } from 'react-native';
import { InlineError } from '../feedback/InlineError';
import { TextBox } from './TextBox';
import type { TextBoxProps } from './TextBox';
import { Txt } from './Txt';

export interface FieldProps extends TextBoxProps {
  /** What is shown above the box, where that is not the label. */
  caption?: string;
  error?: string;
  hint?: string | null;
}

export function Field({ caption, error, hint, ...box }: FieldProps): ReactNode {
  const edge = error ? 'border-red' : 'border-hairline focus:border-ink';
  return (
    <View className="gap-1">
      <Txt look="note" tone="muted" aria-hidden>
        {caption ?? box.label}
      </Txt>
      <TextBox
        aria-invalid={error !== undefined}
        textAlignVertical={box.multiline ? 'top' : 'center'}
        className={`border bg-panel px-3 py-3 web:outline-none ${edge} ${box.multiline ? 'max-h-40 min-h-20' : ''}`}
        {...box}
      />
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

/** What stands under a box: its error, or else its hint. */
export function FieldNote({ error, hint }: Pick<FieldProps, 'error' | 'hint'>): ReactNode {
  if (error || !hint) return <InlineError message={error} />;
  return (
    <Txt look="note" tone="muted">
      {hint}
    </Txt>
  );
}
