import { applyAttendance, type AgendaItem, type Meeting, type Motion } from '@hoa/contract';
import { mergeById, type MeetingChange, type RecordChange } from './items';

// Every edit is an item of its own, and never changes an earlier one, which may already have reached the server.

export type RecordValues = Record<string, string | number | boolean | null | undefined>;

function listDifferingNames(values: RecordValues, otherValues: RecordValues): string[] {
  return Object.keys(values).filter((name) => values[name] !== otherValues[name]);
}

function pickValues(values: RecordValues, names: string[]): RecordValues {
  return Object.fromEntries(names.map((name) => [name, values[name]]));
}

function getEditedValues({ values, baseValues }: RecordChange): RecordValues {
  return pickValues(values, listDifferingNames(values, baseValues));
}

/** Returns the edited values that `savedRecord` lacks. After a lost response, there are none. */
export function getUnsavedValues(change: RecordChange, savedRecord: RecordValues): RecordValues {
  return pickValues(change.values, listDifferingNames(getEditedValues(change), savedRecord));
}

export function findSavedRecord(
  meeting: Meeting,
  { type, targetId }: RecordChange,
): Motion | AgendaItem | undefined {
  return (type === 'motion' ? meeting.motions : meeting.agendaItems).find(({ id }) => id === targetId);
}

/** Returns the fields in which `change` would overwrite or delete a saved value that its author has not seen. */
export function listConflictingNames(change: RecordChange, savedRecord: RecordValues): string[] {
  const unseenNames = listDifferingNames(change.baseValues, savedRecord);
  const unsavedValues = getUnsavedValues(change, savedRecord);
  return unseenNames.filter((name) => change.action === 'delete' || name in unsavedValues);
}

/** Returns `change` as if its author had seen the conflicting fields of `savedRecord`, and had kept those in `acceptedNames`. */
export function resolveConflicts<Change extends RecordChange>(
  change: Change,
  savedRecord: RecordValues,
  acceptedNames: string[],
): Change {
  return {
    ...change,
    baseValues: {
      ...change.baseValues,
      ...pickValues(savedRecord, listConflictingNames(change, savedRecord)),
    },
    values: { ...change.values, ...pickValues(savedRecord, acceptedNames) },
    rejection: undefined,
  };
}

function applyRecordChange<Entry extends { id: string }>(
  records: Entry[],
  change: RecordChange,
  newRecord: Entry,
): Entry[] {
  switch (change.action) {
    case 'create':
      return mergeById(records, [newRecord]);
    case 'update':
      return records.map((record) =>
        record.id === change.targetId ? { ...record, ...getEditedValues(change) } : record,
      );
    case 'delete':
      return records.filter((record) => record.id !== change.targetId);
  }
}

/** Returns `meeting` as it will be once `change` is saved. Applying a change twice has the same result. */
export function applyMeetingChange(meeting: Meeting, change: MeetingChange): Meeting {
  switch (change.type) {
    case 'attendance':
      return { ...meeting, attendees: applyAttendance(meeting.attendees, change) };
    case 'motion': {
      const motion = { ...change.values, id: change.targetId, revision: 0 };
      return { ...meeting, motions: applyRecordChange(meeting.motions, change, motion) };
    }
    case 'agendaItem': {
      const item: AgendaItem = {
        ...change.values,
        id: change.targetId,
        kind: 'custom',
        refId: null,
        ownershipId: null,
        detail: '',
        isAlwaysConfidential: false,
        revision: 0,
      };
      return { ...meeting, agendaItems: applyRecordChange(meeting.agendaItems, change, item) };
    }
  }
}
