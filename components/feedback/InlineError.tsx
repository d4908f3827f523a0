import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Txt } from '../controls/Txt';

export function InlineError({ message }: { message: string | undefined }): ReactNode {
  // The role alone makes a browser speak, but not a phone.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Txt role="alert" look="note" tone="red">
      {message}
    </Txt>
  );
}
