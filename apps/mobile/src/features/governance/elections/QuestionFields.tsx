import { MAX_CHOICE_COUNT } from '@hoa/contract';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ThresholdField } from '../../../components/voting/ThresholdField';
import {
  Banner,
  Button,
  Card,
  ChoiceField,
  IconButton,
  NumberField,
  RadioListField,
  Section,
  spacing,
  TextField,
  VStack,
} from '../../../ui';
import { buildEmptyChoice, type ElectionFormControl } from './election-form';

const KIND_OPTIONS = [
  { value: 'choice', label: 'From a list' },
  { value: 'yes_no', label: 'Yes or no' },
];

const PASS_RULE_OPTIONS = [
  { value: 'most_votes', title: 'The most votes' },
  { value: 'votes_cast', title: 'A percentage of the votes cast' },
  { value: 'whole_roll', title: 'A percentage of all homes', subtitle: 'Whether they vote or not' },
];

interface QuestionProps {
  control: ElectionFormControl;
  index: number;
}

function ChoiceFields({ control, index }: QuestionProps): ReactNode {
  const name = `questions.${index}.choices` as const;
  const { fields, append, remove } = useFieldArray({ control, name });
  const error = useFormState({ control, name }).errors.questions?.[index]?.choices;
  const errorMessage = error?.root?.message ?? error?.message;
  return (
    <>
      {fields.map(({ id }, choiceIndex) => {
        const label = `Choice ${choiceIndex + 1}`;
        const removeButton = (
          <IconButton
            icon={Trash}
            label={`Remove ${label.toLowerCase()}`}
            variant="muted"
            onPress={() => remove(choiceIndex)}
          />
        );
        return (
          <Card key={id} style={styles.choice}>
            <TextField
              control={control}
              name={`${name}.${choiceIndex}.text`}
              label={label}
              placeholder="A name or an option"
              autoCapitalize="words"
              trailing={fields.length > 1 ? removeButton : undefined}
            />
            <TextField
              control={control}
              name={`${name}.${choiceIndex}.description`}
              label={`About ${label.toLowerCase()}`}
              isOptional
            />
          </Card>
        );
      })}
      {errorMessage !== undefined && <Banner tone="danger" title={errorMessage} />}
      {fields.length < MAX_CHOICE_COUNT && (
        <Button
          label="Add a choice"
          icon={Plus}
          variant="surface"
          onPress={() => append(buildEmptyChoice())}
        />
      )}
      <NumberField
        control={control}
        name={`questions.${index}.maxChoiceCount`}
        label="How many can each home choose?"
        hint="For a board election, the number of open seats."
      />
    </>
  );
}

export function QuestionFields({
  control,
  index,
  onRemove,
}: QuestionProps & { onRemove: (() => void) | undefined }): ReactNode {
  const name = `questions.${index}` as const;
  const [kind, passRule] = useWatch({ control, name: [`${name}.kind`, `${name}.passRule`] });
  return (
    <Section title={`Question ${index + 1}`} action={onRemove && { label: 'Remove', onPress: onRemove }}>
      <VStack gap="lg">
        <ChoiceField
          control={control}
          name={`${name}.kind`}
          label="How do owners answer?"
          options={KIND_OPTIONS}
        />
        <TextField
          control={control}
          name={`${name}.text`}
          label="The question"
          placeholder={kind === 'yes_no' ? 'Such as: Allow solar panels?' : 'Such as: Who joins the board?'}
        />
        <TextField
          control={control}
          name={`${name}.description`}
          label="Full text or background"
          isOptional
          multiline
          minLineCount={2}
        />
        {kind === 'choice' && <ChoiceFields control={control} index={index} />}
        <RadioListField
          control={control}
          name={`${name}.passRule`}
          label="What does it take to win?"
          options={PASS_RULE_OPTIONS}
        />
        {passRule !== 'most_votes' && (
          <ThresholdField
            control={control}
            name={`${name}.passPercent`}
            label="Needed, in percent"
            placeholder="Such as 75"
          />
        )}
      </VStack>
    </Section>
  );
}

const styles = StyleSheet.create({ choice: { gap: spacing.lg } });
