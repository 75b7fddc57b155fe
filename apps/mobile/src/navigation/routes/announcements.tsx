import { AnnouncementScreen } from '../../features/governance/announcements/AnnouncementScreen';
import { AnnouncementsScreen } from '../../features/governance/announcements/AnnouncementsScreen';
import { EditAnnouncementScreen } from '../../features/governance/announcements/EditAnnouncementScreen';
import { NewAnnouncementScreen } from '../../features/governance/announcements/NewAnnouncementScreen';
import { UnreachedUnitsScreen } from '../../features/governance/announcements/UnreachedUnitsScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type AnnouncementRoutes = {
  Announcements: undefined;
  Announcement: { announcementId: string };
  NewAnnouncement: undefined;
  EditAnnouncement: { announcementId: string };
  UnreachedUnits: { announcementId: string };
};

export const announcementScreens = (
  <>
    <Stack.Screen name="Announcements" component={AnnouncementsScreen} options={{ title: 'Announcements' }} />
    <Stack.Screen name="Announcement" component={AnnouncementScreen} options={{ title: 'Announcement' }} />
    <Stack.Screen
      name="NewAnnouncement"
      component={NewAnnouncementScreen}
      options={getFormOptions('Announcement')}
    />
    <Stack.Screen
      name="EditAnnouncement"
      component={EditAnnouncementScreen}
      options={getFormOptions('Announcement')}
    />
    <Stack.Screen name="UnreachedUnits" component={UnreachedUnitsScreen} options={{ title: 'Not reached' }} />
  </>
);
