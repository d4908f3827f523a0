import { useState } from 'react';
import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { View } from 'react-native';
import type { Reader } from '@/domain/reading';
import { InlineError } from '../feedback/InlineError';
import { useNumberText } from '../feedback/numberText';
import { problemText } from '../feedback/problemText';
import { IconButton } from './IconButton';
import { TextBox } from './TextBox';
import type { TextBoxProps } from './TextBox';

export type TextState = readonly [string, Dispatch<SetStateAction<string>>];

interface Props extends Omit<TextBoxProps, 'label'> {
  /** What is added, for the names of the box and the button. */
  noun: string;
  /** The typed text, which its owner may keep for longer than the box is shown. */
  draft: TextState;
  read: Reader<string>;
  /** Resolves to what went wrong, which puts the text back. */
  add: (text: string) => Promise<string | undefined>;
}

/** Adds lines to a list, one after another, without closing the keyboard. */
export function AddBox({ noun, draft: [text, setText], read, add, ...box }: Props): ReactNode {
  const numbers = useNumberText();
  const [error, setError] = useState<string>();

  // The box empties at once, so that the next line can be typed while this one is saved.
  const submit = async (): Promise<void> => {
    const reading = read(text);
    if (!reading.ok) return setError(problemText(reading.problem, numbers));
    setText('');
    const failure = await add(reading.value);
    setError(failure);
    if (failure) setText((typedSince) => `${text} ${typedSince}`.trim());
  };

  return (
    <View className="gap-1">
      <View className="flex-row gap-2">
        <TextBox
          label={`New ${noun}`}
          placeholder={`New ${noun}`}
          value={text}
          onChangeText={(typed) => {
            setText(typed);
            setError(undefined);
          }}
          onSubmitEditing={submit}
          submitBehavior="submit"
          className="flex-1 border border-hairline bg-panel px-3"
          {...box}
        />
        <IconButton
          label={`Add ${noun}`}
          icon="plus"
          tone="on-action"
          className="bg-action"
          onPress={submit}
        />
      </View>
      <InlineError message={error} />
    </View>
  );
}
