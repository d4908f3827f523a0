import type { ReactNode } from 'react';
import { VERBATIM } from '@/components/controls/TextBox';
import { Txt } from '@/components/controls/Txt';
import { toast } from '@/components/feedback/toasts';
import { Entry } from '@/components/sheets/Entry';
import type { Close } from '@/components/sheets/layers';
import { accept } from '@/domain/reading';
import { useAppStore } from '@/hooks/store';
import { useWrites } from '@/hooks/useWrites';
import { eraseEverything } from '@/redux/lifecycle';

const WORD = 'DELETE';

export function EraseSheet({ close }: { close: Close<true> }): ReactNode {
  const store = useAppStore();
  const { messageOf } = useWrites();

  const erase = async (typed: string): Promise<string | undefined> => {
    if (typed.normalize('NFKC').trim().toUpperCase() !== WORD) return `Type the word ${WORD} to go on`;
    const outcome = await store.dispatch(eraseEverything());
    if (outcome.ok && store.getState().session.phase === 'ready') toast('done', 'All data deleted');
    return messageOf('delete your data', outcome);
  };

  return (
    <>
      <Txt look="prose" tone="muted" className="text-center">
        Every item, project, photo and setting is removed from this device. This cannot be undone.
      </Txt>
      <Entry
        label={`Type ${WORD} to confirm`}
        verb="Delete"
        read={accept<string>}
        save={erase}
        close={close}
        {...VERBATIM}
      />
    </>
  );
}
