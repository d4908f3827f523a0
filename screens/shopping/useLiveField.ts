import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useNumberText } from '@/components/feedback/numberText';
import { problemText } from '@/components/feedback/problemText';
import { toast } from '@/components/feedback/toasts';
import type { Intent } from '@/domain/intent';
import type { Reader } from '@/domain/reading';
import type { DecimalText } from '@/domain/records';
import { useWrites } from '@/hooks/useWrites';

interface Options<T> {
  stored: DecimalText | null;
  read: Reader<T>;
  /** Completes "Could not …". */
  aim: string;
  intentFor: (value: T) => Intent<unknown>;
}

export interface LiveField {
  box: {
    value: string;
    onChangeText: (text: string) => void;
    onBlur: () => void;
    onSubmitEditing: () => void;
  };
  error: string | undefined;
  hint: string | null;
  /** Queues what is typed. False if it cannot be read, and the error is showing. */
  settle: () => boolean;
}

const shownFields = new Set<LiveField['settle']>();

/** Call it before acting on a line: on a phone, a tap elsewhere leaves the cursor in a box and its text unsaved. */
export function settleLiveFields(): boolean {
  return [...shownFields].map((settle) => settle()).every(Boolean);
}

/** A number with no Save button. It is stored when the typing ends, never halfway: 0.085 must not leave 0.08. */
export function useLiveField<T extends DecimalText | null>({
  stored,
  read,
  aim,
  intentFor,
}: Options<T>): LiveField {
  const numbers = useNumberText();
  const { write } = useWrites();
  const [typed, setTyped] = useState<string>();
  const [error, setError] = useState<string>();
  const unsaved = useRef<string>(undefined);

  const save = (): string | undefined => {
    const text = unsaved.current;
    if (text === undefined) return undefined;
    const reading = read(text);
    if (!reading.ok) return problemText(reading.problem, numbers);

    unsaved.current = undefined;
    void write(aim, intentFor(reading.value)).then(({ ok }) => {
      if (!ok) unsaved.current ??= text;
      else if (unsaved.current === undefined) setTyped(undefined);
    });
    return undefined;
  };

  const settle = (): boolean => {
    const problem = save();
    setError(problem);
    return problem === undefined;
  };

  useEffect(() => {
    shownFields.add(settle);
    return () => void shownFields.delete(settle);
  });

  // On a phone, paging or closing does not blur the box first.
  const saveOnLeaving = useEffectEvent(() => {
    const problem = save();
    if (problem) toast('failure', `Could not ${aim}. ${problem}.`);
  });
  useEffect(() => () => saveOnLeaving(), []);

  const onChangeText = (text: string): void => {
    unsaved.current = text;
    setTyped(text);
    setError(undefined);
  };
  return {
    box: { value: typed ?? numbers.editable(stored), onChangeText, onBlur: settle, onSubmitEditing: settle },
    error,
    hint: typed === undefined ? null : numbers.readsAs(typed, read),
    settle,
  };
}
