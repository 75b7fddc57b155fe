import {
  endpoints,
  LETTER_POLICIES,
  letterResponseRequestSchema,
  type LetterDetail,
  type LetterKind,
  type LetterResponse,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { useCreateId } from '../../../components/forms/use-upsert';
import { QueryGate } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { Button, Card, Field, HStack, Text, TextField } from '../../../ui';
import { LetterTitle } from './LetterHeader';

const RESPONSE_TEXTS = {
  label: 'Your response',
  placeholder: 'Anything the board should know',
  hint: 'It goes to the whole board and stays with the letter.',
  submitLabel: 'Send response',
  successMessage: 'Your response was sent to the board.',
};

const REPLY_TEXTS: typeof RESPONSE_TEXTS = {
  label: "The board's reply",
  placeholder: 'Your answer to the owner',
  hint: "It reaches the owners the way their letters do, and can't be taken back.",
  submitLabel: 'Send reply',
  successMessage: 'Your reply is on its way.',
};

function SuggestedSentences({
  kind,
  onSelect,
}: {
  kind: LetterKind;
  onSelect: (sentence: string) => void;
}): ReactNode {
  const { suggestedResponses: sentences = [] } = LETTER_POLICIES[kind];
  if (sentences.length === 0) {
    return null;
  }
  return (
    <Field label="Tap to add">
      <HStack gap="sm" canWrap>
        {sentences.map((sentence) => (
          <Button
            key={sentence}
            label={sentence}
            shape="pill"
            variant="surface"
            onPress={() => onSelect(sentence)}
          />
        ))}
      </HStack>
    </Field>
  );
}

function LatestResponse({ responses }: { responses: LetterResponse[] }): ReactNode {
  const [response] = responses.filter(({ isFromBoard }) => !isFromBoard).slice(-1);
  return (
    response && (
      <Card>
        <Text variant="caption" weight="semibold" color="textMuted">{`${response.authorName} wrote`}</Text>
        <Text selectable>{response.text}</Text>
      </Card>
    )
  );
}

function ResponseForm({ letter, isReply }: { letter: LetterDetail; isReply: boolean }): ReactNode {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const { submitLabel, successMessage, ...fieldTexts } = isReply ? REPLY_TEXTS : RESPONSE_TEXTS;
  const createMessage = useEndpointMutation(
    isReply ? endpoints.createLetterReply : endpoints.createLetterResponse,
  );
  const id = useCreateId();
  const form = useSubmitForm({
    schema: letterResponseRequestSchema,
    defaultValues: { text: '' },
    async onSubmit({ text }) {
      await createMessage({ id, letterId: letter.id, text });
      showSuccess(successMessage);
      navigation.goBack();
    },
  });

  function appendSentence(sentence: string): void {
    const text = `${form.getValues('text')} ${sentence}`.trim();
    form.setValue('text', text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormScreen form={form} submitLabel={submitLabel} offlineReason="Connect to the internet to send this.">
      <LetterTitle letter={letter} />
      {isReply && <LatestResponse responses={letter.responses} />}
      <TextField control={form.control} name="text" multiline {...fieldTexts} />
      {!isReply && <SuggestedSentences kind={letter.kind} onSelect={appendSentence} />}
    </FormScreen>
  );
}

export function LetterResponseScreen({ route }: ScreenProps<'LetterResponse'>): ReactNode {
  const { letterId, isReply = false } = route.params;
  const query = useEndpointQuery(endpoints.getLetter, { letterId });
  return (
    <QueryGate query={query} subject="this letter">
      {(letter) => <ResponseForm letter={letter} isReply={isReply} />}
    </QueryGate>
  );
}
