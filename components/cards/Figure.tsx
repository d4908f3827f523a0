import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Txt } from '../controls/Txt';
import type { Tone } from '../controls/Txt';

const ALIGNMENTS = { left: 'text-left', center: 'text-center', right: 'text-right' };

interface Props {
  label: string;
  value: string;
  tone?: Tone;
  align?: keyof typeof ALIGNMENTS;
}

/** A small grey label over a large value. */
export function Figure({ label, value, tone, align = 'left' }: Props): ReactNode {
  return (
    <View accessible className="max-w-full shrink">
      <Txt look="label" tone="muted" className={ALIGNMENTS[align]}>
        {label}
      </Txt>
      <Txt look="title" tone={tone} className={ALIGNMENTS[align]}>
        {value}
      </Txt>
    </View>
  );
}
