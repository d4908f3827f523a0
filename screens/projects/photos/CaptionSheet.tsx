import type { ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { ask } from '@/components/sheets/ask';
import { Entry } from '@/components/sheets/Entry';
import type { Close } from '@/components/sheets/layers';
import { deleteProgressPhoto, editCaption } from '@/domain/projects/timeline';
import type { ProgressPhoto } from '@/domain/records';
import { readCaption } from '@/domain/text';
import { useWrites } from '@/hooks/useWrites';

export function CaptionSheet({ photo, close }: { photo: ProgressPhoto; close: Close<true> }): ReactNode {
  const { write, attempt } = useWrites();

  const remove = async (): Promise<void> => {
    const answer = await ask({
      title: 'Delete this photo?',
      icon: 'trash-2',
      message: 'The photo and its caption are removed. This cannot be undone.',
      answers: ['Delete'],
    });
    if (answer && (await write('delete the photo', deleteProgressPhoto(photo.id))).ok) close();
  };

  return (
    <Entry
      label="Caption"
      autoFocus={false}
      initial={photo.caption ?? ''}
      holdsWork={(caption) => caption !== (photo.caption ?? '')}
      read={readCaption}
      save={(caption) => attempt('save the caption', editCaption(photo.id, caption))}
      close={close}
    >
      {() => (
        <ButtonRow>
          <Button label="Delete" icon="trash-2" kind="danger" onPress={remove} />
        </ButtonRow>
      )}
    </Entry>
  );
}
