import { useState } from 'react';
import type { ReactNode } from 'react';
import { PhotoField } from '@/components/photos/PhotoField';
import { tellIfPhotoLost } from '@/components/photos/PhotoTroubleNotice';
import { Entry } from '@/components/sheets/Entry';
import { showSheet } from '@/components/sheets/layers';
import type { Close } from '@/components/sheets/layers';
import type { Draft } from '@/domain/draft';
import { addProgressPhoto } from '@/domain/projects/timeline';
import type { Id, PhotoPath } from '@/domain/records';
import { readCaption } from '@/domain/text';
import { useDraftTrip } from '@/hooks/useDraftTrip';
import { useHeldPhoto } from '@/hooks/useHeldPhoto';
import { usePhotoIntake } from '@/hooks/usePhotoIntake';
import { useWrites } from '@/hooks/useWrites';

export function askForPhoto(projectId: Id, restored?: Draft): Promise<unknown> {
  return showSheet<true>('Add photo', (close) => (
    <NewPhotoSheet projectId={projectId} restored={restored} close={close} />
  ));
}

interface Props {
  projectId: Id;
  restored: Draft | undefined;
  close: Close<true>;
}

function NewPhotoSheet({ projectId, restored, close }: Props): ReactNode {
  const { attempt } = useWrites();
  const [path, setPath] = useState<PhotoPath | null>(restored?.photoPath ?? null);
  const [typed, setTyped] = useState(restored?.text.caption ?? '');
  const draft: Draft = {
    form: 'progress-photo',
    recordId: projectId,
    text: { caption: typed },
    photoPath: path,
  };
  const trip = useDraftTrip(draft, typed, restored !== undefined);
  const intake = usePhotoIntake(setPath, { trip });
  useHeldPhoto(path);

  // With no room for the file, the record is still worth keeping for its caption and its date.
  const save = async (caption: string | null): Promise<string | undefined> => {
    if (path === null && intake.trouble !== 'full') return 'Take or choose a photo first';
    const failure = await attempt('add the photo', addProgressPhoto(projectId, path, caption));
    if (!failure) tellIfPhotoLost(intake.trouble);
    return failure;
  };

  return (
    <>
      <PhotoField path={path} intake={intake} onRemove={() => setPath(null)} />
      <Entry
        label="Caption"
        autoFocus={false}
        initial={typed}
        onChangeText={setTyped}
        isWaiting={intake.isBusy}
        holdsWork={(caption) => intake.isBusy || path !== null || caption !== ''}
        read={readCaption}
        save={save}
        close={close}
      />
    </>
  );
}
