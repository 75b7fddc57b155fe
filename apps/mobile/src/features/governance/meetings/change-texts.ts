import {
  formatMotionCounts,
  formatMotionNames,
  joinDetails,
  MOTION_RESULT_LABELS,
  motionFields,
} from '@hoa/contract';
import * as v from 'valibot';
import type { MeetingChange, RecordChange } from '../../../outbox/items';
import type { RecordValues } from '../../../outbox/meeting-changes';

/** The labels of the fields of a motion and of an agenda item. */
export const FIELD_LABELS = {
  text: 'What was moved?',
  result: 'Result',
  moverName: 'Moved by',
  seconderName: 'Seconded by',
  yesCount: 'Votes for',
  noCount: 'Against',
  abstainCount: 'Abstained',
  summary: 'What is it about?',
  note: 'Note',
  isConfidential: 'Confidential',
};

export const CHANGE_TITLES: Record<MeetingChange['type'], string> = {
  motion: 'Motion',
  agendaItem: 'Agenda item',
  attendance: 'Attendance',
};

export function formatRecordValue(values: RecordValues, name: string): string {
  const value = values[name];
  if (name === 'isConfidential') {
    return value ? 'Hidden from residents' : 'Shown to residents';
  }
  if (name === 'result' && v.is(motionFields.result, value)) {
    return MOTION_RESULT_LABELS[value];
  }
  return String(value ?? '') || 'Left empty';
}

export function getRecordTitle(values: RecordChange['values']): string {
  return 'text' in values ? values.text : values.summary;
}

/** Returns all of a motion or an agenda item as text. */
export function describeRecord(values: RecordChange['values']): string {
  const details =
    'text' in values
      ? [
          joinDetails([MOTION_RESULT_LABELS[values.result], formatMotionCounts(values)]),
          formatMotionNames(values),
        ]
      : [values.note];
  return [getRecordTitle(values), ...details, values.isConfidential && 'Confidential']
    .filter(Boolean)
    .join('\n');
}

/** Returns what the user entered in `changes`, which have one target. A record's last change includes the earlier ones. */
export function describeChanges(changes: MeetingChange[]): string {
  const lastChange = changes.at(-1);
  if (lastChange !== undefined && lastChange.type !== 'attendance') {
    const { action, values } = lastChange;
    return action === 'delete' ? `Delete “${getRecordTitle(values)}”` : describeRecord(values);
  }
  return changes
    .filter((change) => change.type === 'attendance')
    .map(({ name, isPresent }) => `${name}: ${isPresent ? 'present' : 'not present'}`)
    .join('\n');
}
