import { useState } from 'react';
import type { TextBoxHandle, TextBoxProps } from '@/components/controls/TextBox';
import { useNumberText } from '@/components/feedback/numberText';
import { errorOf } from '@/components/feedback/problemText';
import type { Reader } from '@/domain/reading';

/** In the order of the fields on screen, so that the first error is the one that gets the cursor. */
export type Readers<Fields> = { readonly [Name in keyof Fields]: Reader<Fields[Name]> };
export type Typed<Fields> = { readonly [Name in keyof Fields]: string };

interface BoundField extends Omit<TextBoxProps, 'label'> {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

export interface Form<Fields> {
  readonly text: Typed<Fields>;
  /** What was typed over the untouched text. It is a new object only after typing. */
  readonly edits: Partial<Typed<Fields>>;
  readonly isChanged: boolean;
  /** It started from a draft. */
  readonly isRestored: boolean;
  set: (name: keyof Fields, text: string) => void;
  /** A field's props. With `next`, its keyboard has a Next key that leads there. */
  field: (name: keyof Fields, next?: keyof Fields) => BoundField;
  focus: (name: keyof Fields) => void;
  /** The values, or undefined after showing what is wrong. */
  read: () => Fields | undefined;
  /** Only the fields that were changed here, so that changes made elsewhere meanwhile survive. */
  changedOf: (fields: Fields) => Partial<Fields>;
  restart: (text: Typed<Fields>) => void;
}

interface Source<Fields> {
  initial: Typed<Fields>;
  /** `initial` is the record as it is stored now, which untouched fields go on following. */
  isStored: boolean;
  restored?: Readonly<Record<string, string>>;
}

/** Text as typed, read by the domain's readers. Errors appear with the first attempt to save. */
export function useForm<Fields extends object>(
  readers: Readers<Fields>,
  { initial, isStored, restored }: Source<Fields>,
): Form<Fields> {
  const numbers = useNumberText();
  const [start, setStart] = useState(initial);
  const untouched = isStored ? initial : start;
  const [edits, setEdits] = useState(() => differing(restored ?? {}, initial));
  const text = { ...untouched, ...edits };
  const [showsErrors, setShowsErrors] = useState(false);
  const [boxes] = useState(() => new Map<keyof Fields, TextBoxHandle | null>());

  const names = Object.keys(readers) as (keyof Fields)[];
  const changed = names.filter((name) => text[name] !== untouched[name]);
  const set: Form<Fields>['set'] = (name, typed) =>
    setEdits((before) => differing({ ...before, [name]: typed }, untouched));
  const focus: Form<Fields>['focus'] = (name) => boxes.get(name)?.focus();

  return {
    text,
    edits,
    isChanged: changed.length > 0,
    isRestored: restored !== undefined,
    set,
    focus,
    field: (name, next) => ({
      value: text[name],
      error: showsErrors ? errorOf(readers[name](text[name]), numbers) : undefined,
      onChangeText: (typed) => set(name, typed),
      ref: (box) => void boxes.set(name, box),
      ...(next && { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => focus(next) }),
    }),
    read() {
      const fields: Partial<Fields> = {};
      for (const name of names) {
        const reading = readers[name](text[name]);
        if (!reading.ok) {
          setShowsErrors(true);
          focus(name);
          return undefined;
        }
        fields[name] = reading.value;
      }
      return fields as Fields;
    },
    changedOf: (fields) => Object.fromEntries(changed.map((name) => [name, fields[name]])) as Partial<Fields>,
    restart(next) {
      setStart(next);
      setEdits({});
      setShowsErrors(false);
    },
  };
}

function differing<Text extends object>(typed: object, untouched: Text): Partial<Text> {
  const entries = Object.entries(typed).filter(([name, text]) => text !== untouched[name as keyof Text]);
  return Object.fromEntries(entries) as Partial<Text>;
}
