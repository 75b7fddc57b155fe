import { createTextField, endpoints, LETTER_POLICIES, LIMITS, type LetterWording } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useEndpointCall, useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import type { SubmitForm } from '../../../components/forms/use-submit-form';
import { QueryGate } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { Footnote, HStack, TextButton, TextField, TitleBlock, VStack } from '../../../ui';

/** The text of each passage, by key. */
type PassageTexts = Record<string, string>;

const formSchema = v.record(v.string(), createTextField(LIMITS.descriptionLength));

interface PassageFieldProps {
  form: SubmitForm<PassageTexts, PassageTexts>;
  passage: LetterWording['passages'][number];
}

function PassageField({ form, passage: { key, heading, defaultText } }: PassageFieldProps): ReactNode {
  const text = useWatch({ control: form.control, name: key });
  return (
    <VStack>
      <TextField
        control={form.control}
        name={key}
        label={heading}
        placeholder="Left out when empty"
        multiline
      />
      {text !== defaultText && defaultText !== '' && (
        <HStack justify="flex-end">
          <TextButton
            label="Use the usual wording"
            onPress={() => form.setValue(key, defaultText, { shouldDirty: true })}
          />
        </HStack>
      )}
    </VStack>
  );
}

function WordingForm({
  scope,
  wording,
}: {
  scope: ScreenProps<'LetterWording'>['route']['params'];
  wording: LetterWording;
}): ReactNode {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const getWording = useEndpointCall(endpoints.getLetterWording);
  const updateWording = useEndpointMutation(endpoints.updateLetterWording);
  const form = useEditorForm({
    schema: formSchema,
    record: wording,
    fetchRecord: () => getWording(scope),
    getFormValues: ({ passages }) => Object.fromEntries(passages.map(({ key, text }) => [key, text])),
    fields: Object.fromEntries(wording.passages.map(({ key, heading }) => [key, { label: heading }])),
    async onSubmit(texts, baseRevision) {
      const passages = Object.entries(texts).map(([key, text]) => ({ key, text }));
      await updateWording({ ...scope, passages, baseRevision });
      showSuccess('Wording saved.');
      navigation.goBack();
    },
  });
  const isForKind = scope.matterId === undefined;
  return (
    <FormScreen form={form} submitLabel="Save wording">
      <TitleBlock
        title={LETTER_POLICIES[scope.kind].label}
        subtitle={isForKind ? 'For all future letters of this kind' : 'For this letter only'}
      />
      {wording.passages.map((passage) => (
        <PassageField key={passage.key} form={form} passage={passage} />
      ))}
      <Footnote>
        {isForKind
          ? "Names, dates and amounts are filled in for you. Letters that were already issued don't change."
          : 'To change it for every letter of this kind, go to More, Community, Letter wording.'}
      </Footnote>
    </FormScreen>
  );
}

export function LetterWordingScreen({ route }: ScreenProps<'LetterWording'>): ReactNode {
  const query = useEndpointQuery(endpoints.getLetterWording, route.params);
  return (
    <QueryGate query={query} subject="the wording">
      {(wording) => (
        // A new default changes the texts without changing the revision that the form follows.
        <WordingForm
          key={wording.passages.map(({ defaultText }) => defaultText).join()}
          scope={route.params}
          wording={wording}
        />
      )}
    </QueryGate>
  );
}
