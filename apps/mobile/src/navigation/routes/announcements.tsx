import { AnnouncementScreen } from '../../features/announcements/AnnouncementScreen';
import { AnnouncementsScreen } from '../../features/announcements/AnnouncementsScreen';
import { NewAnnouncementScreen } from '../../features/announcements/NewAnnouncementScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type AnnouncementRoutes = {
  Announcements: undefined;
  Announcement: { announcementId: string };
  NewAnnouncement: undefined;
};

export const announcementScreens = (
  <>
    <Stack.Screen name="Announcements" component={AnnouncementsScreen} options={{ title: 'Announcements' }} />
    <Stack.Screen name="Announcement" component={AnnouncementScreen} options={{ title: 'Announcement' }} />
    <Stack.Screen
      name="NewAnnouncement"
      component={NewAnnouncementScreen}
      options={getFormOptions('New announcement')}
    />
  </>
);
