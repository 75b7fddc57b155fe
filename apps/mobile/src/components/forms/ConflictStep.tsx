import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button, Footnote, RadioListField, TitleBlock } from '../../ui';
import { FormLayout } from './FormLayout';

/** A field to which the user and someone else gave different values. */
export interface FieldConflict {
  label: string;
  savedText: string;
  editedText: string;
  /** Replaces the user's value in the form. */
  acceptSavedValue: () => void;
}

interface ConflictStepProps {
  conflicts: FieldConflict[];
  submitLabel: string;
  /** Called once the form holds the chosen values. */
  onResolved: () => void;
  onSubmit: () => void;
}

/** Shows both values of each conflict. Neither is preselected, so that a hurried tap cannot overwrite one. */
export function ConflictStep({ conflicts, submitLabel, onResolved, onSubmit }: ConflictStepProps): ReactNode {
  const { control } = useForm({ defaultValues: { choices: conflicts.map(() => '') } });
  const choices = useWatch({ control, name: 'choices' });
  const isIncomplete = choices.includes('');

  function applyChoices(): void {
    conflicts
      .filter((_conflict, index) => choices[index] === 'saved')
      .forEach((conflict) => conflict.acceptSavedValue());
    onResolved();
  }

  function submitChoices(): void {
    applyChoices();
    onSubmit();
  }

  const footer = (
    <>
      {isIncomplete && <Footnote align="center">Choose what to keep first.</Footnote>}
      <Button label={submitLabel} isDisabled={isIncomplete} onPress={submitChoices} />
      <Button label="Keep editing" variant="secondary" isDisabled={isIncomplete} onPress={applyChoices} />
    </>
  );
  return (
    <FormLayout footer={footer}>
      <TitleBlock
        title="Someone else changed this too"
        subtitle="They saved while you were editing. Your other changes stay."
      />
      {conflicts.map(({ label, savedText, editedText }, index) => (
        <RadioListField
          key={label}
          control={control}
          name={`choices.${index}`}
          label={label}
          options={[
            { value: 'saved', title: savedText, subtitle: 'Their change' },
            { value: 'edited', title: editedText, subtitle: 'Your change' },
          ]}
        />
      ))}
    </FormLayout>
  );
}
