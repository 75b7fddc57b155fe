import { useState, type ReactNode } from 'react';
import { Button, RowGroup, Section, SelectionRow, TitleBlock } from '../../ui';
import { FormLayout } from './FormLayout';

/** A field to which the user and someone else gave different values. */
export interface FieldConflict {
  label: string;
  savedText: string;
  editedText: string;
  /** Replaces the user's value in the form. */
  acceptSavedValue: () => void;
}

type Choice = 'saved' | 'edited';

interface ConflictStepProps {
  conflicts: FieldConflict[];
  onResolved: () => void;
}

/** Shows both values of each conflict. Neither is preselected, so that a hurried tap cannot overwrite one. */
export function ConflictStep({ conflicts, onResolved }: ConflictStepProps): ReactNode {
  const [choices, setChoices] = useState<Record<string, Choice>>({});

  function applyChoices(): void {
    conflicts
      .filter(({ label }) => choices[label] === 'saved')
      .forEach((conflict) => conflict.acceptSavedValue());
    onResolved();
  }

  const isIncomplete = conflicts.some(({ label }) => choices[label] === undefined);
  return (
    <FormLayout footer={<Button label="Save changes" isDisabled={isIncomplete} onPress={applyChoices} />}>
      <TitleBlock
        title="Someone else changed this too"
        subtitle="They saved while you were editing. Choose what to keep. Your other changes stay."
      />
      {conflicts.map(({ label, savedText, editedText }) => (
        <Section key={label} title={label}>
          <RowGroup>
            <SelectionRow
              role="radio"
              title={savedText}
              subtitle="Their change"
              isSelected={choices[label] === 'saved'}
              onPress={() => setChoices({ ...choices, [label]: 'saved' })}
            />
            <SelectionRow
              role="radio"
              title={editedText}
              subtitle="Your change"
              isSelected={choices[label] === 'edited'}
              onPress={() => setChoices({ ...choices, [label]: 'edited' })}
            />
          </RowGroup>
        </Section>
      ))}
    </FormLayout>
  );
}
