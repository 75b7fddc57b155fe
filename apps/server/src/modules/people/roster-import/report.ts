import { hash } from 'node:crypto';
import { isSameText, ROSTER_ANSWER_LABELS, type RosterDecision, type RosterPreview } from '@hoa/contract';

const DECISION_ID_LENGTH = 10;

type MessageListName = 'errors' | 'warnings' | 'skippedRows';

/** Collects what reading and planning a roster have to tell or ask the user. */
export interface ImportReport extends Pick<RosterPreview, MessageListName | 'decisions'> {
  answersById: Map<string, boolean>;
}

export interface ReportedRow {
  rowNumber: number;
  report: ImportReport;
}

export type Question = Pick<RosterDecision, 'kind' | 'title' | 'message'> & { proposedAnswer: boolean };

export function createReport(acceptedIds: string[] = [], declinedIds: string[] = []): ImportReport {
  const answersById = new Map(acceptedIds.map((id) => [id, true]));
  declinedIds.forEach((id) => answersById.set(id, false));
  return { errors: [], warnings: [], skippedRows: [], decisions: [], answersById };
}

export function addMessage(row: ReportedRow, listName: MessageListName, message: string): void {
  row.report[listName].push({ rowNumber: row.rowNumber, message });
}

/** Lists `question` in the report, and returns the user's answer or else its `proposedAnswer`. */
export function resolveDecision(row: ReportedRow, question: Question): boolean {
  const { kind, title, message, proposedAnswer } = question;
  const id = hash('sha256', [row.rowNumber, kind, title, message].join('\n')).slice(0, DECISION_ID_LENGTH);
  const answer = row.report.answersById.get(id);
  const isAccepted = answer ?? proposedAnswer;
  row.report.decisions.push({ id, rowNumber: row.rowNumber, kind, title, message, isAccepted });
  if (answer === undefined) {
    const { accept, decline } = ROSTER_ANSWER_LABELS[kind];
    addMessage(row, 'warnings', `${title}\n${message}\nOur choice: ${isAccepted ? accept : decline}`);
  }
  return isAccepted;
}

interface Overwrite {
  currentValue: string | null;
  fileValue: string | null;
  /** True when the record has changed since it was first saved, so that the file may be the older of the two. */
  isEdited: boolean;
}

/** Returns the value to save. A blank cell erases nothing, and a value that was never set is filled without asking. */
export function resolveOverwrite(row: ReportedRow, title: string, overwrite: Overwrite): string | null {
  const { currentValue, fileValue, isEdited } = overwrite;
  if (fileValue === null || isSameText(fileValue, currentValue ?? '')) {
    return currentValue;
  }
  const message = `Now: ${currentValue ?? 'none'}\nIn the file: ${fileValue}`;
  const isAccepted =
    (currentValue === null && !isEdited) ||
    resolveDecision(row, { kind: 'overwrite', title, message, proposedAnswer: !isEdited });
  return isAccepted ? fileValue : currentValue;
}
