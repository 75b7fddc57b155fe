import { endpoints, type Notice } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { useCreateId } from '../../../components/forms/use-upsert';
import { QueryGate } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { Button, Field, HStack, TextField } from '../../../ui';
import { NoticeTitle } from './NoticeTitle';

const SUGGESTED_SENTENCES = ["It's fixed.", 'I need more time.', 'I request a hearing.'];

function NoticeResponseForm({ notice }: { notice: Notice }): ReactNode {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const createResponse = useEndpointMutation(endpoints.createNoticeResponse);
  const id = useCreateId();
  const form = useSubmitForm({
    schema: endpoints.createNoticeResponse.request,
    defaultValues: { text: '' },
    async onSubmit({ text }) {
      await createResponse({ id, noticeId: notice.id, text });
      showSuccess('Your response was sent to the board.');
      navigation.goBack();
    },
  });

  function appendSentence(sentence: string): void {
    const text = `${form.getValues('text')} ${sentence}`.trim();
    form.setValue('text', text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormScreen form={form} submitLabel="Send response" offlineReason="Connect to the internet to send this.">
      <NoticeTitle notice={notice} />
      <TextField
        control={form.control}
        name="text"
        label="Your response"
        placeholder="Anything the board should know"
        hint="It goes to the whole board and stays with the notice."
        multiline
      />
      <Field label="Tap to add">
        <HStack gap="sm" canWrap>
          {SUGGESTED_SENTENCES.map((sentence) => (
            <Button
              key={sentence}
              label={sentence}
              shape="pill"
              variant="surface"
              onPress={() => appendSentence(sentence)}
            />
          ))}
        </HStack>
      </Field>
    </FormScreen>
  );
}

export function NoticeResponseScreen({ route }: ScreenProps<'NoticeResponse'>): ReactNode {
  const query = useEndpointQuery(endpoints.getNotice, route.params);
  return (
    <QueryGate query={query} subject="this notice">
      {(notice) => <NoticeResponseForm notice={notice} />}
    </QueryGate>
  );
}
