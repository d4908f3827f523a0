import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Choice } from '@/components/controls/Choice';
import type { Project } from '@/domain/records';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { CostSummary } from './completion/CostSummary';
import { Materials } from './materials/Materials';
import { Overview } from './Overview';
import { Timeline } from './photos/Timeline';
import { Steps } from './steps/Steps';

const PARTS = { materials: 'Materials', steps: 'Steps', photos: 'Photos', overview: 'Overview' };

type Part = keyof typeof PARTS;

export function ProjectParts({ project, firstPart }: { project: Project; firstPart: Part }): ReactNode {
  const [part, setPart] = useState(firstPart);
  const newStep = useState('');
  const projectId = project.id;
  const isOpen = project.status !== 'completed';
  useLeaveGuard(newStep[0].trim() !== '');
  return (
    <>
      <View className="px-gutter pt-1">
        <Choice kind="tabs" label="Parts of the project" options={PARTS} value={part} onChange={setPart} />
      </View>
      <View className="flex-1">
        {part === 'materials' &&
          (isOpen ? <Materials projectId={projectId} /> : <CostSummary projectId={projectId} />)}
        {part === 'steps' && <Steps newStep={newStep} projectId={projectId} isOpen={isOpen} />}
        {part === 'photos' && <Timeline projectId={projectId} isOpen={isOpen} />}
        {part === 'overview' && <Overview project={project} />}
      </View>
    </>
  );
}
