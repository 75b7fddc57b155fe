import { endpoints } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { QueryGate } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { AnnouncementForm, type AnnouncementValues } from './AnnouncementForm';

export function EditAnnouncementScreen({ navigation, route }: ScreenProps<'EditAnnouncement'>): ReactNode {
  const { announcementId } = route.params;
  const { showSuccess } = useFeedback();
  const query = useEndpointQuery(endpoints.getAnnouncement, { announcementId });
  const updateAnnouncement = useEndpointMutation(endpoints.updateAnnouncement);

  async function saveAnnouncement(values: AnnouncementValues, baseRevision: number): Promise<void> {
    await updateAnnouncement({ ...values, announcementId, baseRevision });
    showSuccess('Announcement saved.');
    navigation.goBack();
  }

  return (
    <QueryGate query={query} subject="this announcement">
      {(announcement) => (
        <AnnouncementForm
          announcement={announcement}
          note="Changes show in the app, and on paper that isn't mailed yet. Nothing is sent again."
          submitLabel="Save changes"
          onSubmit={saveAnnouncement}
        />
      )}
    </QueryGate>
  );
}
