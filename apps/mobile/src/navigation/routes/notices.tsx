import { NoticeScreen } from '../../features/notices/NoticeScreen';
import { NoticesScreen } from '../../features/notices/NoticesScreen';
import { Stack } from '../stack';

export type NoticeRoutes = {
  Notices: undefined;
  Notice: { noticeId: string };
};

export const noticeScreens = (
  <>
    <Stack.Screen name="Notices" component={NoticesScreen} options={{ title: 'Notices' }} />
    <Stack.Screen name="Notice" component={NoticeScreen} options={{ title: 'Notice' }} />
  </>
);
