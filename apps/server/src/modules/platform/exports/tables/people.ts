import { RESIDENT_TYPE_LABELS } from '@hoa/contract';
import { formatBoolean } from '../../../../csv';
import { selectAuthorName } from '../../../people/auth';
import { defineCsvExport } from '../csv-export';
import { formatEnumValue, selectLocalTime } from './cells';

const residentExport = defineCsvExport({
  entryPath: 'Units and owners/Owners.csv',
  table: 'residents',
  selectRows: (database) =>
    database
      .selectFrom('residents')
      .innerJoin('ownerships', 'ownerships.id', 'residents.ownershipId')
      .innerJoin('units', 'units.id', 'ownerships.unitId')
      .selectAll('residents')
      .select(['label', 'closedOn', selectLocalTime('deliveryPreferenceSetAt').as('preferenceTime')])
      .select(selectAuthorName('residents.deliveryPreferenceSetBy').as('preferenceAuthorName'))
      .orderBy('label')
      .orderBy('residents.sequenceNumber'),
  columns: {
    Unit: (row) => row.label,
    Name: (row) => row.name,
    'Owner or tenant': (row) => RESIDENT_TYPE_LABELS[row.residentType],
    'E-mail': (row) => row.email,
    Phone: (row) => row.phone,
    'Mailing address': (row) => row.mailingAddress,
    'On the app': (row) => formatBoolean(row.membershipId !== null),
    'Former owner': (row) => formatBoolean(row.closedOn !== null && row.residentType === 'owner'),
    'Account ID': (row) => row.ownershipId,
    'Prefers paper': (row) => formatBoolean(row.deliveryPreference === 'paper'),
    'Preference set': (row) => row.preferenceTime,
    'Preference set by': (row) => row.preferenceTime && row.preferenceAuthorName,
  },
});

/** Only active members: the board cannot see the account of someone who has left or was declined. */
const membershipExport = defineCsvExport({
  entryPath: 'Units and owners/Members.csv',
  table: 'memberships',
  selectRows: (database) =>
    database
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'memberships.userId')
      .select(['name', 'email', 'role', selectLocalTime('memberships.createdAt').as('createdTime')])
      .select(['office', 'termEndsOn'])
      .where('status', '=', 'active')
      .orderBy('name'),
  columns: {
    Name: (row) => row.name,
    'E-mail': (row) => row.email,
    Role: (row) => formatEnumValue(row.role),
    Joined: (row) => row.createdTime,
    Office: (row) => row.office,
    'Term ends': (row) => row.termEndsOn,
  },
});

const joinRequestExport = defineCsvExport({
  entryPath: 'Units and owners/Waiting to join.csv',
  table: 'joinRequests',
  selectRows: (database) =>
    database
      .selectFrom('joinRequests')
      .innerJoin('units', 'units.id', 'joinRequests.unitId')
      .innerJoin('memberships', 'memberships.id', 'joinRequests.membershipId')
      .innerJoin('users', 'users.id', 'memberships.userId')
      .select(['label', 'name', 'email', selectLocalTime('joinRequests.createdAt').as('createdTime')])
      .orderBy('joinRequests.sequenceNumber'),
  columns: {
    Unit: (row) => row.label,
    Name: (row) => row.name,
    'E-mail': (row) => row.email,
    Asked: (row) => row.createdTime,
  },
});

export const PEOPLE_EXPORTS = [residentExport, membershipExport, joinRequestExport];
