import { canViewBoardRecords, canViewOwnerRecords, formatUnitName, type RequestFilter } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useChangeCount } from '../components/screens/use-change-count';
import { ApplicationsSection } from '../features/property/applications/ApplicationsSection';
import { RepairsSection } from '../features/property/requests/RepairsSection';
import { useMembership, type CurrentMembership } from '../session/contexts';
import { IconButton, SegmentedControl, TabHeader } from '../ui';
import type { TabScreenProps } from './stack';

type RequestsSection = 'repairs' | 'applications';

const SECTION_OPTIONS: { value: RequestsSection; label: string }[] = [
  { value: 'repairs', label: 'Repairs' },
  { value: 'applications', label: 'Applications' },
];

function getCaption({ role, unit, units, communityName }: CurrentMembership): string {
  return !canViewBoardRecords({ role }) && unit && units.length === 1
    ? formatUnitName(unit.label)
    : communityName;
}

function RequestsSections({
  section: initialSection = 'repairs',
  filter,
}: {
  section?: RequestsSection;
  filter?: RequestFilter;
}): ReactNode {
  const navigation = useNavigation();
  const membership = useMembership();
  const [section, setSection] = useState(initialSection);
  const hasApplications = canViewOwnerRecords(membership);
  const isOnApplications = hasApplications && section === 'applications';
  const addAction = isOnApplications
    ? { label: 'New application', onPress: () => navigation.navigate('ApplicationEditor') }
    : { label: 'New request', onPress: () => navigation.navigate('NewRequest') };
  const header = (
    <>
      <TabHeader
        caption={getCaption(membership)}
        title="Requests"
        action={<IconButton icon={Plus} variant="filled" {...addAction} />}
      />
      {hasApplications && (
        <SegmentedControl options={SECTION_OPTIONS} value={section} onChange={setSection} />
      )}
    </>
  );
  return isOnApplications ? (
    <ApplicationsSection header={header} />
  ) : (
    <RepairsSection header={header} initialFilter={filter} />
  );
}

/** Each link to this tab passes new `params`. The `key` then discards the earlier section, search and scroll offset. */
export function RequestsTab({ route: { params } }: TabScreenProps<'RequestsTab'>): ReactNode {
  const linkCount = useChangeCount(params);
  return <RequestsSections key={linkCount} {...params} />;
}
