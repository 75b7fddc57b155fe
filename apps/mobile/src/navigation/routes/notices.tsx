import { NoticeResponseScreen } from '../../features/property/notices/NoticeResponseScreen';
import { NoticeScreen } from '../../features/property/notices/NoticeScreen';
import { NoticesScreen } from '../../features/property/notices/NoticesScreen';
import { RecordMailingScreen } from '../../features/property/notices/RecordMailingScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type NoticeRoutes = {
  Notices: undefined;
  Notice: { noticeId: string };
  NoticeResponse: { noticeId: string };
  RecordMailing: { noticeId: string };
};

export const noticeScreens = (
  <>
    <Stack.Screen name="Notices" component={NoticesScreen} options={{ title: 'Notices' }} />
    <Stack.Screen name="Notice" component={NoticeScreen} options={{ title: 'Notice' }} />
    <Stack.Screen
      name="NoticeResponse"
      component={NoticeResponseScreen}
      options={getFormOptions('Respond')}
    />
    <Stack.Screen
      name="RecordMailing"
      component={RecordMailingScreen}
      options={getFormOptions('Record a mailing')}
    />
  </>
);
