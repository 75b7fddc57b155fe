import {
  endpoints,
  formatDate,
  formatDuesSchedule,
  formatShare,
  formatUnitName,
  type UnitDetail,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import { listOwnerNames } from '../../../components/units/unit-text';
import { describeWholeBalance, getOverdueTone, UnitBalance } from '../../../components/units/UnitBalance';
import { UnitNotesSection } from '../../../components/units/UnitNotesSection';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import {
  Banner,
  DetailRow,
  HeaderButton,
  HeaderRight,
  IconTile,
  Row,
  RowGroup,
  Section,
  TitleBlock,
} from '../../../ui';
import { OwnershipSection } from './OwnershipSection';
import { ResidentCard } from './ResidentCard';

function ResidentSection({ unit }: { unit: UnitDetail }): ReactNode {
  const navigation = useNavigation();
  const openEditor = (residentId?: string): void =>
    navigation.navigate('ResidentEditor', { unitId: unit.id, residentId });
  const isActive = unit.archivedOn === null;

  if (unit.residents.length === 0) {
    return (
      isActive && (
        <Section title="Residents">
          <RowGroup>
            <Row
              leading={<IconTile icon={UserPlus} tone="primary" />}
              title="Add a resident"
              subtitle="Nobody gets this unit's bills yet"
              onPress={openEditor}
            />
          </RowGroup>
        </Section>
      )
    );
  }
  return (
    <Section
      title="Residents"
      action={isActive ? { label: 'Add a resident', onPress: openEditor } : undefined}
    >
      {listOwnerNames(unit).length === 0 && (
        <Banner
          tone="warning"
          title="No owner is listed."
          message="Nobody gets this unit's bills until you add one."
        />
      )}
      {unit.residents.map((resident) => (
        <ResidentCard key={resident.id} resident={resident} onEdit={() => openEditor(resident.id)} />
      ))}
    </Section>
  );
}

export function UnitScreen({ navigation, route }: ScreenProps<'Unit'>): ReactNode {
  const { unitId } = route.params;
  const { acceptsOnlinePayments } = useMembership();
  const query = useEndpointQuery(endpoints.getUnit, { unitId });
  return (
    <QueryScreen query={query} subject="this unit">
      {(unit) => (
        <>
          <HeaderRight>
            <HeaderButton label="Edit" onPress={() => navigation.navigate('UnitEditor', { unitId })} />
          </HeaderRight>
          <TitleBlock
            title={formatUnitName(unit.label)}
            subtitle={
              unit.streetAddress && unit.streetAddress !== unit.label ? unit.streetAddress : undefined
            }
          />
          {unit.archivedOn !== null && (
            <Banner
              tone="neutral"
              icon={Archive}
              title={`Archived ${formatDate(unit.archivedOn, 'medium')}`}
              message={unit.archiveReason}
              action={{ label: 'Restore', onPress: () => navigation.navigate('RestoreUnit', { unitId }) }}
            />
          )}
          <RowGroup>
            <Row
              leading={<IconTile icon={Wallet} tone={getOverdueTone(unit.daysOverdue)} />}
              title="Ledger"
              subtitle={describeWholeBalance(unit) ?? 'Charges and payments'}
              trailing={<UnitBalance status={unit} />}
              onPress={() => navigation.navigate('Ledger', { unitId }, { pop: true })}
            />
            <DetailRow label="Dues" value={unit.duesCents > 0 ? formatDuesSchedule(unit) : 'None'} />
            {unit.duesSteps.map((step) => (
              <DetailRow
                key={step.effectiveDate}
                label={`From ${formatDate(step.effectiveDate, 'medium')}`}
                value={formatDuesSchedule(step)}
              />
            ))}
            {unit.assessmentShare !== null && (
              <DetailRow label="Share" value={formatShare(unit.assessmentShare)} />
            )}
            {(acceptsOnlinePayments || unit.isAutopayEnrolled) && (
              <DetailRow label="Autopay" value={unit.isAutopayEnrolled ? 'On' : 'Off'} />
            )}
            {unit.archivedOn === null && (
              <Row
                leading={<IconTile icon={CalendarClock} tone="primary" />}
                title="Change its dues"
                onPress={() => navigation.navigate('BulkDues', { unit })}
              />
            )}
          </RowGroup>
          <ResidentSection unit={unit} />
          <UnitNotesSection unitId={unitId} />
          <OwnershipSection unit={unit} />
        </>
      )}
    </QueryScreen>
  );
}
