import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StatusPill } from '@/components/cards/Pill';
import { Button } from '@/components/controls/Button';
import { Choice } from '@/components/controls/Choice';
import { IconButton } from '@/components/controls/IconButton';
import { Page } from '@/components/layout/Page';
import { editProject } from '@/domain/projects/projects';
import type { OpenStatus } from '@/domain/projects/projects';
import { useAppSelector } from '@/hooks/store';
import { useWrites } from '@/hooks/useWrites';
import { selectProject } from '@/redux/selectors/projects';
import { GoneScreen } from '../GoneScreen';
import type { ScreenProps } from '../routes';
import { CostSummary } from './completion/CostSummary';
import { useReopen } from './completion/useReopen';
import { Materials } from './materials/Materials';
import { Overview } from './Overview';
import { Timeline } from './photos/Timeline';
import { Steps } from './steps/Steps';
import { useDeleteProject } from './useDeleteProject';

const SEGMENTS = { materials: 'Materials', steps: 'Steps', photos: 'Photos', overview: 'Overview' };

export function ProjectDetailScreen({ navigation, route }: ScreenProps<'ProjectDetail'>): ReactNode {
  const { projectId } = route.params;
  const { write } = useWrites();
  const project = useAppSelector((state) => selectProject(state, projectId));
  const [segment, setSegment] = useState<keyof typeof SEGMENTS>('materials');
  const deleteProject = useDeleteProject(navigation.goBack);
  const reopen = useReopen();
  if (!project) return <GoneScreen noun="project" onBack={navigation.goBack} />;

  const isOpen = project.status !== 'completed';
  const moveTo = (status: OpenStatus) => () => write('change the status', editProject(projectId, { status }));
  const complete = (): void => {
    // The summary, which follows, takes the place of the materials.
    setSegment('materials');
    navigation.navigate('Completion', { projectId });
  };

  const actions = (
    <>
      <View className="px-1">
        <StatusPill status={project.status} />
      </View>
      {isOpen && (
        <IconButton
          label="Edit"
          icon="edit-2"
          onPress={() => navigation.navigate('ProjectEditor', { projectId })}
        />
      )}
      <IconButton label="Delete" icon="trash-2" tone="red" onPress={() => deleteProject(project)} />
    </>
  );
  return (
    <Page title={project.title} onBack={navigation.goBack} actions={actions}>
      <View className="gap-1 px-gutter pt-3">
        <View className="flex-row flex-wrap items-center gap-2">
          {project.status === 'planning' && <Button label="Start" onPress={moveTo('active')} />}
          {project.status === 'active' && <Button label="Back to Planning" onPress={moveTo('planning')} />}
          {isOpen ? (
            <Button label="Complete" onPress={complete} />
          ) : (
            <Button label="Reopen" onPress={() => reopen(project)} />
          )}
        </View>
        <Choice
          kind="tabs"
          label="Parts of the project"
          options={SEGMENTS}
          value={segment}
          onChange={setSegment}
        />
      </View>
      <View className="flex-1">
        {segment === 'materials' &&
          (isOpen ? <Materials projectId={projectId} /> : <CostSummary projectId={projectId} />)}
        {segment === 'steps' && <Steps projectId={projectId} isOpen={isOpen} />}
        {segment === 'photos' && <Timeline projectId={projectId} isOpen={isOpen} />}
        {segment === 'overview' && <Overview project={project} />}
      </View>
    </Page>
  );
}
