import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ButtonRow } from '../controls/ButtonRow';
import { Txt } from '../controls/Txt';

interface Props {
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

export function Notice({ message, children }: Props): ReactNode {
  return (
    <View role="status" className="gap-3 rounded-field bg-amber-wash p-3">
      <Txt look="note" tone="amber">
        {message}
      </Txt>
      {children ? <ButtonRow>{children}</ButtonRow> : null}
    </View>
  );
}
