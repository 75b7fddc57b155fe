import { useNavigation } from '@react-navigation/native';

interface BoardTabs {
  openOverdueUnits: () => void;
  openRequests: () => void;
  openViolations: () => void;
}

export function useBoardTabs(): BoardTabs {
  const navigation = useNavigation();
  return {
    openOverdueUnits: () =>
      navigation.navigate('Tabs', { screen: 'MoneyTab', params: { filter: 'overdue' } }),
    openRequests: () => navigation.navigate('Tabs', { screen: 'RequestsTab', params: { filter: 'open' } }),
    openViolations: () =>
      navigation.navigate('Tabs', { screen: 'ViolationsTab', params: { filter: 'awaiting_action' } }),
  };
}
