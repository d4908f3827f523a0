import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type { ToastConfigParams } from 'react-native-toast-message';
import { Icon } from '../controls/Icon';
import { Touchable } from '../controls/Touchable';
import { Txt } from '../controls/Txt';

const KINDS = {
  done: { icon: 'check-circle', tone: 'green', ground: 'border-green bg-green-wash', role: 'status' },
  warning: { icon: 'alert-circle', tone: 'amber', ground: 'border-amber bg-amber-wash', role: 'alert' },
  failure: { icon: 'x-circle', tone: 'red', ground: 'border-red bg-red-wash', role: 'alert' },
} as const;

interface Content {
  kind: keyof typeof KINDS;
  onUndo?: () => void;
}

const BRIEF_MS = 3000;
const LONG_MS = 10_000;

export function toast(kind: Content['kind'], message: string, undo?: () => unknown): void {
  let isUndone = false;
  const onUndo = (): void => {
    if (isUndone) return;
    isUndone = true;
    Toast.hide();
    undo?.();
  };
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'capsule',
    text1: message,
    props: { kind, onUndo: undo && onUndo } satisfies Content,
    visibilityTime: kind === 'done' && !undo ? BRIEF_MS : LONG_MS,
  });
}

function capsule({ isVisible, text1, props }: ToastConfigParams<Content>): ReactNode {
  // The library keeps the last toast off screen, where a screen reader would still find it.
  if (!isVisible) return null;
  const { icon, tone, ground, role } = KINDS[props.kind];
  const reach = props.onUndo ? 'pointer-events-auto' : 'pointer-events-none';
  return (
    <View className={`max-w-[92%] flex-row items-center gap-2 rounded-[25px] border px-4 ${ground} ${reach}`}>
      <Icon name={icon} size={18} tone={tone} />
      <Txt role={role} look="chip" tone={tone} className="shrink py-3">
        {text1}
      </Txt>
      {props.onUndo && (
        <Touchable label="Undo" onPress={props.onUndo} className="items-center justify-center">
          <Txt look="strong" className="underline">
            Undo
          </Txt>
        </Touchable>
      )}
    </View>
  );
}

const CONFIG = { capsule, success: () => null };

export function Toasts(): ReactNode {
  // Below the header, so that its buttons stay within reach.
  return <Toast config={CONFIG} topOffset={useSafeAreaInsets().top + 60} />;
}
