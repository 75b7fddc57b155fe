import { endpoints } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { useCreateId } from '../../../components/forms/use-upsert';
import type { ScreenProps } from '../../../navigation/stack';
import { AnnouncementForm, type AnnouncementValues } from './AnnouncementForm';

export function NewAnnouncementScreen({ navigation }: ScreenProps<'NewAnnouncement'>): ReactNode {
  const { showSuccess } = useFeedback();
  const createAnnouncement = useEndpointMutation(endpoints.createAnnouncement);
  const id = useCreateId();

  async function postAnnouncement(values: AnnouncementValues): Promise<void> {
    await createAnnouncement({ ...values, id });
    showSuccess('Announcement posted.');
    navigation.replace('Announcement', { announcementId: id });
  }

  return (
    <AnnouncementForm
      note="Everyone on the app is notified, and every owner with an e-mail address gets a copy."
      submitLabel="Send to everyone"
      getConfirmation={({ title }) => ({
        title: `Send “${title}” to everyone?`,
        message: "You can edit it in the app later, but e-mails can't be taken back.",
        confirmLabel: 'Send',
      })}
      onSubmit={postAnnouncement}
    />
  );
}
