import { endpoints, formatUnitName } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { ApplicationRow } from '../../../components/rows/ApplicationRow';
import { ListScreen } from '../../../components/screens/ListScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { TitleBlock } from '../../../ui';
import { NoApplications } from './NoApplications';

export function UnitApplicationsScreen({ route }: ScreenProps<'UnitApplications'>): ReactNode {
  const { unitId, unitLabel } = route.params;
  const query = useEndpointPages(endpoints.listApplications, { unitId });
  return (
    <ListScreen
      query={query}
      subject="the applications"
      header={<TitleBlock title={formatUnitName(unitLabel)} subtitle="From its current and earlier owners" />}
      renderItem={(application) => <ApplicationRow application={application} isUnitHidden />}
      emptyState={<NoApplications unitId={unitId} />}
    />
  );
}
