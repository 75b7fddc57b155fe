import type { Meeting } from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import type { MinutesDraft } from '../../../outbox/items';
import {
  joinMergedParts,
  listConflicts,
  mergeMinutes,
  type ConflictChoice,
  type LineConflict,
} from '../../../outbox/merge-minutes';
import { useMinutesDraftActions } from '../../../outbox/minutes-drafts';
import { Banner, Button, RowGroup, Section, SelectionRow } from '../../../ui';

interface ConflictOptionsProps {
  conflict: LineConflict;
  choice: ConflictChoice | undefined;
  onChoose: (choice: ConflictChoice) => void;
}

function formatLines(lines: string[]): string {
  return lines.join('\n').trim() || 'Leave this part out';
}

function ConflictOptions({ conflict, choice, onChoose }: ConflictOptionsProps): ReactNode {
  function renderOption(option: ConflictChoice, title: string, subtitle: string): ReactNode {
    return (
      <SelectionRow
        role="radio"
        title={title}
        subtitle={subtitle}
        isSelected={choice === option}
        onPress={() => onChoose(option)}
      />
    );
  }

  const hasTwoTexts = conflict.saved.length > 0 && conflict.draft.length > 0;
  return (
    <RowGroup>
      {renderOption('saved', formatLines(conflict.saved), 'Their version')}
      {renderOption('draft', formatLines(conflict.draft), 'Your version')}
      {hasTwoTexts && renderOption('both', 'Keep both', 'Theirs, then yours')}
    </RowGroup>
  );
}

/** Asks about each part that both authors changed. Nothing is preselected, so a hurried tap loses no text. */
export function MinutesConflict({ meeting, draft }: { meeting: Meeting; draft: MinutesDraft }): ReactNode {
  const { rebaseDraft } = useMinutesDraftActions(meeting);
  const [choices, setChoices] = useState<Record<number, ConflictChoice>>({});
  const parts = mergeMinutes({
    baseText: draft.baseText,
    savedText: meeting.minutesText,
    draftText: draft.text,
  });
  const conflicts = listConflicts(parts);

  function saveChoices(): void {
    rebaseDraft(joinMergedParts(parts, choices));
  }

  return (
    <>
      <Banner
        tone="warning"
        title={`${meeting.minutesEditorName ?? 'Someone'} changed these minutes too.`}
        message="Choose what to keep. All other changes stay, theirs and yours."
      />
      {conflicts.map((conflict, index) => (
        <Section
          key={index}
          title={conflicts.length === 1 ? 'Which is right?' : `Part ${index + 1} of ${conflicts.length}`}
        >
          <ConflictOptions
            conflict={conflict}
            choice={choices[index]}
            onChoose={(choice) => setChoices({ ...choices, [index]: choice })}
          />
        </Section>
      ))}
      <Button
        label="Save the minutes"
        isDisabled={Object.keys(choices).length < conflicts.length}
        onPress={saveChoices}
      />
    </>
  );
}
