import type { AgendaItem, Motion } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { RecordChange } from '../../../outbox/items';
import { listConflictingNames, resolveConflicts } from '../../../outbox/meeting-changes';
import { useOutbox, useOutboxActions } from '../../../outbox/use-outbox';
import { Banner, Button, ButtonRow, Card, RadioListField, Text, VStack } from '../../../ui';
import { describeRecord, FIELD_LABELS, formatRecordValue, getRecordTitle } from './change-texts';

interface ChangeConflictProps {
  change: RecordChange;
  savedRecord: Motion | AgendaItem;
}

/** Returns a function that sends `change` again, with the saved values of `acceptedNames`. */
function useResolution({ change, savedRecord }: ChangeConflictProps): (acceptedNames: string[]) => void {
  const { store, sender } = useOutbox();
  return (acceptedNames) => {
    store.replaceItem(change.id, resolveConflicts(change, savedRecord, acceptedNames));
    sender.flushQueues();
  };
}

export function DeletionConflict({ change, savedRecord }: ChangeConflictProps): ReactNode {
  const sendResolution = useResolution({ change, savedRecord });
  const { discardItem } = useOutboxActions();
  return (
    <>
      <Banner
        tone="warning"
        title="Someone else changed what you deleted."
        message="This is how it reads now."
      />
      <Card>
        <VStack gap="lg">
          <Text selectable>{describeRecord(savedRecord)}</Text>
          <ButtonRow>
            <Button label="Delete it" variant="danger" onPress={() => sendResolution([])} />
            <Button label="Keep it" variant="secondary" onPress={() => discardItem(change.id)} />
          </ButtonRow>
        </VStack>
      </Card>
    </>
  );
}

/** Shows both values of each conflicting field. Neither is preselected, so that a hurried tap cannot overwrite one. */
export function UpdateConflict({ change, savedRecord }: ChangeConflictProps): ReactNode {
  const sendResolution = useResolution({ change, savedRecord });
  const names = listConflictingNames(change, savedRecord);
  const { control } = useForm<Record<string, string>>();
  const choices = useWatch({ control });
  return (
    <VStack gap="lg">
      <Banner
        tone="warning"
        title={`Someone else also changed “${getRecordTitle(savedRecord)}”.`}
        message="Choose what to keep. All other changes stay, theirs and yours."
      />
      {Object.entries(FIELD_LABELS)
        .filter(([name]) => names.includes(name))
        .map(([name, label]) => (
          <RadioListField
            key={name}
            control={control}
            name={name}
            label={label}
            options={[
              { value: 'saved', title: formatRecordValue(savedRecord, name), subtitle: 'Their change' },
              { value: 'edited', title: formatRecordValue(change.values, name), subtitle: 'Your change' },
            ]}
          />
        ))}
      <Button
        label="Save my choice"
        isDisabled={names.some((name) => !choices[name])}
        onPress={() => sendResolution(names.filter((name) => choices[name] === 'saved'))}
      />
    </VStack>
  );
}
