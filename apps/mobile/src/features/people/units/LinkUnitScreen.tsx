import { endpoints, formatUnitName, type RosterChoice, type Unit } from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { useEndpointCall, useEndpointMutation } from '../../../api/hooks';
import { OnlineButton } from '../../../components/actions/OnlineButton';
import { useAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';
import { RosterChoiceForm } from '../../../components/forms/RosterChoiceForm';
import { useAndroidBack } from '../../../components/screens/use-android-back';
import { formatOwnerNames, listOwnerNames } from '../../../components/units/unit-text';
import { UnitSearchScreen } from '../../../components/units/UnitSearchScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useCurrentUser, useMembership } from '../../../session/contexts';
import { SelectionRow, TitleBlock } from '../../../ui';

/** Returns undefined when the roster does not say which of its people the user with `email` is. */
function findUnambiguousChoice({ residents }: Unit, email: string): RosterChoice | undefined {
  const [addressee, otherAddressee] = residents.filter(
    (resident) => resident.email === email && resident.membershipId === null,
  );
  if (addressee !== undefined && otherAddressee === undefined) {
    return { residentId: addressee.id };
  }
  return residents.length === 0 ? {} : undefined;
}

export function LinkUnitScreen({ navigation, route }: ScreenProps<'LinkUnit'>): ReactNode {
  const [selectedUnit, setSelectedUnit] = useState(route.params);
  const { showSuccess } = useFeedback();
  const linkMyUnit = useEndpointMutation(endpoints.linkMyUnit);
  const getUnit = useEndpointCall(endpoints.getUnit);
  const { user } = useCurrentUser();
  const { units: linkedUnits } = useMembership();
  const [ambiguousUnit, setAmbiguousUnit] = useState<Unit>();
  useAndroidBack(ambiguousUnit && (() => setAmbiguousUnit(undefined)));

  async function linkUnit(unit: Unit, choice: RosterChoice): Promise<void> {
    await linkMyUnit({ ...choice, unitId: unit.id });
    showSuccess(`${formatUnitName(unit.label)} is linked to your account.`);
    navigation.goBack();
  }

  const linkAction = useAction(async (unitId: string) => {
    const unit = await getUnit({ unitId });
    const choice = linkedUnits.some(({ id }) => id === unitId) ? {} : findUnambiguousChoice(unit, user.email);
    if (choice === undefined) {
      setAmbiguousUnit(unit);
    } else {
      await linkUnit(unit, choice);
    }
  });

  if (ambiguousUnit !== undefined) {
    const unitName = formatUnitName(ambiguousUnit.label);
    return (
      <RosterChoiceForm
        person={user}
        unit={ambiguousUnit}
        identityLabel="Are you one of the people on file?"
        submitLabel={`Link ${unitName}`}
        onSubmit={(choice) => linkUnit(ambiguousUnit, choice)}
      >
        <TitleBlock title={unitName} />
      </RosterChoiceForm>
    );
  }

  return (
    <UnitSearchScreen
      sort="label"
      header={<TitleBlock title="Which home is yours?" subtitle="You'll get its bills and notices here." />}
      renderUnit={(unit) => (
        <SelectionRow
          role="radio"
          title={formatUnitName(unit.label)}
          subtitle={formatOwnerNames(listOwnerNames(unit))}
          isSelected={unit.id === selectedUnit?.unitId}
          onPress={() => setSelectedUnit({ unitId: unit.id, label: unit.label })}
        />
      )}
      footer={
        selectedUnit && (
          <OnlineButton
            label={`Link ${formatUnitName(selectedUnit.label)}`}
            offlineReason="Connect to the internet to link your unit."
            isLoading={linkAction.isRunning}
            onPress={() => linkAction.run(selectedUnit.unitId)}
          />
        )
      }
    />
  );
}
