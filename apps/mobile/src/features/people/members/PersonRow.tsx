import { formatInstant, isBoardMember, joinDetails, type Person } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { UnitRow } from '../../../components/units/UnitRow';
import { useMembership } from '../../../session/contexts';
import { Avatar, Badge, Row } from '../../../ui';

export function describeAppStatus(
  { member, isFormerMember, invitedAt, invitationStatus }: Person,
  timeZone: string,
): string {
  if (member !== null) {
    return 'On the app';
  }
  if (isFormerMember) {
    return 'No longer on the app · Gets no e-mail';
  }
  if (invitationStatus === 'held') {
    return 'Invitation on hold';
  }
  if (invitationStatus === 'sending') {
    return 'Sending the invitation';
  }
  if (invitationStatus === 'failed') {
    return "The invitation couldn't be delivered";
  }
  return invitedAt === null ? 'Not on the app yet' : `Invited ${formatInstant(invitedAt, timeZone, 'short')}`;
}

export function PersonRow({ person }: { person: Person }): ReactNode {
  const navigation = useNavigation();
  const { timeZone } = useMembership();
  const { id, name, unit, member } = person;
  const rowProps = {
    trailing: isBoardMember(member) ? <Badge label="Board" tone="info" /> : undefined,
    onPress: () => navigation.navigate('Person', { personId: id }),
  };
  if (unit === null) {
    return <Row leading={<Avatar name={name} />} title={name} subtitle="No unit linked" {...rowProps} />;
  }
  if (person.isEmptyUnit) {
    return (
      <UnitRow
        label={unit.label}
        ownerNames={[]}
        detail="Add an owner"
        onPress={() => navigation.navigate('ResidentEditor', { unitId: unit.id })}
      />
    );
  }
  return (
    <UnitRow
      label={unit.label}
      ownerNames={[name]}
      detail={joinDetails([
        person.residentType === 'tenant' && 'Tenant',
        describeAppStatus(person, timeZone),
      ])}
      tone={member === null ? 'neutral' : 'primary'}
      {...rowProps}
    />
  );
}
