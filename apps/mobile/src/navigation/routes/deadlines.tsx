import type { Deadline } from '@hoa/contract';
import { DeadlineEditorScreen } from '../../features/governance/deadlines/DeadlineEditorScreen';
import { DeadlineScreen } from '../../features/governance/deadlines/DeadlineScreen';
import { DeadlinesScreen } from '../../features/governance/deadlines/DeadlinesScreen';
import { UsualDeadlinesScreen } from '../../features/governance/deadlines/UsualDeadlinesScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type DeadlineRoutes = {
  Deadlines: undefined;
  Deadline: { deadlineId: string };
  DeadlineEditor: { deadline: Deadline } | undefined;
  UsualDeadlines: undefined;
};

export const deadlineScreens = (
  <>
    <Stack.Screen name="Deadlines" component={DeadlinesScreen} options={{ title: 'Deadlines' }} />
    <Stack.Screen name="Deadline" component={DeadlineScreen} options={{ title: 'Deadline' }} />
    <Stack.Screen
      name="DeadlineEditor"
      component={DeadlineEditorScreen}
      options={({ route }) => getFormOptions(route.params ? 'Edit deadline' : 'New deadline')}
    />
    <Stack.Screen
      name="UsualDeadlines"
      component={UsualDeadlinesScreen}
      options={{ title: 'Usual deadlines' }}
    />
  </>
);
