import { endpoints } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { OnlineButton } from '../../../components/actions/OnlineButton';
import { useAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';

/** Builds today's report and shows it. */
export function RebuildButton({ label = "Build today's report" }: { label?: string }): ReactNode {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const rebuildReport = useEndpointMutation(endpoints.rebuildDailyReport);
  const rebuildAction = useAction(async () => {
    const report = await rebuildReport({});
    if (navigation.isFocused()) {
      navigation.navigate('DailyReport', { reportId: report.id });
    }
    showSuccess("Today's report is up to date.");
  });
  return (
    <OnlineButton
      label={label}
      icon={RotateCw}
      variant="secondary"
      offlineReason="Connect to the internet to update the report."
      isLoading={rebuildAction.isRunning}
      onPress={rebuildAction.run}
    />
  );
}
