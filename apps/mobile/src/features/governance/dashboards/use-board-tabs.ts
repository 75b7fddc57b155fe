import { useNavigation } from '@react-navigation/native';

interface BoardTabs {
  openOverdueUnits: () => void;
  openRequests: () => void;
  openApplications: () => void;
  openViolations: () => void;
}

export function useBoardTabs(): BoardTabs {
  const navigation = useNavigation();
  return {
    openOverdueUnits: () =>
      navigation.navigate('Tabs', { screen: 'MoneyTab', params: { filter: 'overdue' } }),
    openRequests: () => navigation.navigate('Tabs', { screen: 'RequestsTab', params: { filter: 'open' } }),
    openApplications: () =>
      navigation.navigate('Tabs', { screen: 'RequestsTab', params: { section: 'applications' } }),
    openViolations: () =>
      navigation.navigate('Tabs', { screen: 'ViolationsTab', params: { filter: 'awaiting_action' } }),
  };
}
