import { useState } from 'react';
import type { ReactNode } from 'react';
import { PhotoField } from '@/components/photos/PhotoField';
import { tellIfPhotoLost } from '@/components/photos/PhotoTroubleNotice';
import { Entry } from '@/components/sheets/Entry';
import type { Close } from '@/components/sheets/layers';
import { addProgressPhoto } from '@/domain/projects/timeline';
import type { Id, PhotoPath } from '@/domain/records';
import { readCaption } from '@/domain/text';
import { useHeldPhoto } from '@/hooks/useHeldPhoto';
import { usePhotoIntake } from '@/hooks/usePhotoIntake';
import { useWrites } from '@/hooks/useWrites';

export function NewPhotoSheet({ projectId, close }: { projectId: Id; close: Close<true> }): ReactNode {
  const { attempt } = useWrites();
  const [path, setPath] = useState<PhotoPath | null>(null);
  const intake = usePhotoIntake(setPath);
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
        isWaiting={intake.isBusy}
        holdsWork={(caption) => intake.isBusy || path !== null || caption !== ''}
        read={readCaption}
        save={save}
        close={close}
      />
    </>
  );
}
