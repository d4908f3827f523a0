import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StepProgress } from '@/components/cards/StepBar';
import { Txt } from '@/components/controls/Txt';
import { LongTitle } from '@/components/layout/Header';
import { Scroller } from '@/components/layout/Scroller';
import { Section } from '@/components/layout/Section';
import { Thumbnail } from '@/components/photos/Thumbnail';
import { ZoomablePhoto } from '@/components/photos/ZoomablePhoto';
import { progressOf } from '@/domain/projects/steps';
import type { PhotoPath, Project } from '@/domain/records';
import { useAppSelector } from '@/hooks/store';
import { selectSteps, selectTimeline } from '@/redux/selectors/projects';

export function Overview({ project }: { project: Project }): ReactNode {
  const steps = useAppSelector((state) => selectSteps(state, project.id));
  const latest = useAppSelector((state) =>
    selectTimeline(state, project.id).find((photo) => photo.photoPath !== null),
  );
  return (
    <Scroller isReadOnly>
      <LongTitle title={project.title} />
      <View className="flex-row gap-3">
        <Half title="Target" path={project.targetPhotoPath} description={project.title} />
        <Half
          title="Latest"
          path={latest?.photoPath ?? null}
          description={latest?.caption ?? project.title}
        />
      </View>
      <StepProgress progress={progressOf(steps)} />
      {project.description !== null && (
        <Txt look="prose" selectable>
          {project.description}
        </Txt>
      )}
    </Scroller>
  );
}

const SQUARE = 'aspect-square w-full';

function Half({
  title,
  path,
  description,
}: {
  title: string;
  path: PhotoPath | null;
  description: string;
}): ReactNode {
  return (
    <View className="flex-1">
      <Section title={title}>
        {path === null ? (
          <Thumbnail path={null} className={SQUARE} />
        ) : (
          <ZoomablePhoto
            label={`View ${title.toLowerCase()} photo`}
            path={path}
            description={description}
            className={SQUARE}
          />
        )}
      </Section>
    </View>
  );
}
