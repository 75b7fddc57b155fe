import type { ResidentDashboard } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsNarrowScreen } from '../../../components/screens/use-is-narrow-screen';
import { PaymentPlanRow } from '../../../components/units/CollectionRows';
import { NoUnitState } from '../../../components/units/NoUnitState';
import { UnitSwitcher } from '../../../components/units/UnitSwitcher';
import { useMembership } from '../../../session/contexts';
import { Button, HeroCard, RowGroup, Text, VStack } from '../../../ui';
import { BalanceCard } from './BalanceCard';
import { OwnUnitAlerts } from './OwnUnitAlerts';
import { useSelectedBalance } from './balances';

/** Takes the place of the balance, which a tenant does not have. */
function RentedHomeCard(): ReactNode {
  const navigation = useNavigation();
  const hasMotif = !useIsNarrowScreen();
  return (
    <HeroCard hasMotif={hasMotif}>
      <VStack gap="xs" style={hasMotif && styles.besideMotif}>
        <Text role="heading" variant="title" color="onHero">
          Need a repair?
        </Text>
        <Text color="onHeroMuted">Let the board know.</Text>
      </VStack>
      <Button
        label="Report a problem"
        icon={Wrench}
        variant="accent"
        onPress={() => navigation.navigate('NewRequest')}
      />
    </HeroCard>
  );
}

/** The balance of the selected unit, followed by what is owed on the others and the unread notices. */
export function OwnUnitSummary({ dashboard }: { dashboard: ResidentDashboard }): ReactNode {
  const { balances, today } = dashboard;
  const { unit, units } = useMembership();
  const selectedBalance = useSelectedBalance(balances);
  if (unit === undefined) {
    return <NoUnitState />;
  }
  const otherBalances = balances.filter((balance) => balance !== selectedBalance);
  return (
    <>
      <UnitSwitcher units={units} selectedUnitId={unit.id} />
      {unit.residentType === 'tenant' && <RentedHomeCard />}
      {selectedBalance && <BalanceCard balance={selectedBalance} today={today} />}
      {selectedBalance?.paymentPlan && (
        <RowGroup>
          <PaymentPlanRow plan={selectedBalance.paymentPlan} />
        </RowGroup>
      )}
      <OwnUnitAlerts {...dashboard} balances={otherBalances} />
    </>
  );
}

const styles = StyleSheet.create({ besideMotif: { width: '60%' } });
