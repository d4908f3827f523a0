import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MainAction } from '@/components/controls/MainAction';
import { EmptyState } from '@/components/feedback/EmptyState';
import { RowList } from '@/components/layout/RowList';
import type { Id } from '@/domain/records';
import { useAppSelector } from '@/hooks/store';
import { selectMaterials } from '@/redux/selectors/projects';
import type { ScreenProps } from '../../routes';
import { MaterialRow } from './MaterialRow';

export function Materials({ projectId }: { projectId: Id }): ReactNode {
  const navigation = useNavigation<ScreenProps<'ProjectDetail'>['navigation']>();
  const materials = useAppSelector((state) => selectMaterials(state, projectId));
  return (
    <>
      <RowList
        rows={materials}
        keyOf={({ requirement }) => requirement.id}
        renderRow={(material) => <MaterialRow {...material} />}
        empty={
          <EmptyState icon="package" title="Nothing listed yet" message="Add what this project needs." />
        }
      />
      <MainAction
        label="Add material"
        icon="plus"
        onPress={() => navigation.navigate('MaterialPicker', { projectId })}
      />
    </>
  );
}
