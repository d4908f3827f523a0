import { useState } from 'react';
import type { ReactNode } from 'react';
import type { Reader } from '@/domain/reading';
import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { Field } from '../controls/Field';
import type { FieldProps } from '../controls/Field';
import { useOneAtATime } from '../controls/useOneAtATime';
import { useNumberText } from '../feedback/numberText';
import { problemText } from '../feedback/problemText';
import type { Close } from './layers';
import { useSheetGuard } from './sheetGuard';

interface Props<T> extends Omit<FieldProps, 'hint' | 'children'> {
  initial?: string;
  read: Reader<T>;
  /** Resolves to what went wrong, which keeps the sheet open with its text. */
  save: (value: T) => Promise<string | undefined>;
  close: Close<true>;
  verb?: string;
  /** Something else in the sheet has to finish before it can be saved. */
  isWaiting?: boolean;
  /** Whether leaving would lose enough to be worth a question. */
  holdsWork?: (text: string) => boolean;
  hint?: (text: string) => string | null;
  /** Shown between the field and the buttons. */
  children?: (text: string) => ReactNode;
}

/** The body of a sheet that asks for one value. */
export function Entry<T>(props: Props<T>): ReactNode {
  const {
    initial = '',
    read,
    save,
    close,
    verb = 'Save',
    isWaiting,
    holdsWork,
    hint,
    onChangeText,
    children,
    ...field
  } = props;
  const numbers = useNumberText();
  const [text, setText] = useState(initial);
  const [error, setError] = useState<string>();

  useSheetGuard(holdsWork?.(text) ?? false);

  const submit = useOneAtATime(async () => {
    if (isWaiting) return;
    const reading = read(text);
    const wrong = reading.ok ? await save(reading.value) : problemText(reading.problem, numbers);
    setError(wrong);
    if (wrong === undefined) close(true);
  });

  return (
    <>
      <Field
        autoFocus
        value={text}
        error={error}
        hint={hint?.(text)}
        onChangeText={(typed) => {
          setText(typed);
          setError(undefined);
          onChangeText?.(typed);
        }}
        onSubmitEditing={submit}
        submitBehavior="submit"
        {...field}
      />
      {children?.(text)}
      <ButtonRow>
        <Button label="Cancel" onPress={() => close()} />
        <Button label={verb} kind="solid" disabled={isWaiting} onPress={submit} />
      </ButtonRow>
    </>
  );
}
