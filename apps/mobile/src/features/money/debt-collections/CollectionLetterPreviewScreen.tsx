import { COLLECTION_STEP_NAMES, endpoints } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { useCreateId } from '../../../components/forms/use-upsert';
import { LetterPreviewScreen } from '../../../components/letters/LetterPreviewScreen';
import type { ScreenProps } from '../../../navigation/stack';

export function CollectionLetterPreviewScreen({
  navigation,
  route,
}: ScreenProps<'CollectionLetterPreview'>): ReactNode {
  const name = COLLECTION_STEP_NAMES[route.params.kind];
  const { showSuccess } = useFeedback();
  const query = useEndpointQuery(endpoints.getCollectionLetterPreview, route.params);
  const issueLetter = useEndpointMutation(endpoints.issueCollectionLetter);
  const id = useCreateId();

  async function sendLetter(previewHash: string | undefined): Promise<void> {
    const letter = await issueLetter({ ...route.params, id, previewHash });
    showSuccess(`The ${name} ${letter.id === id ? 'is ready to mail' : 'was already issued today'}.`);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return <LetterPreviewScreen query={query} sendLabel={`Issue the ${name}`} onSend={sendLetter} />;
}
