import { endpoints, formatUnitName } from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { useEndpointMutation } from '../../api/hooks';
import { OnlineButton } from '../../components/OnlineButton';
import { formatOwnerNames, listResidentNames } from '../../components/unit-text';
import { UnitSearchScreen } from '../../components/UnitSearchScreen';
import { useAction } from '../../components/use-action';
import { useFeedback } from '../../components/use-feedback';
import type { ScreenProps } from '../../navigation/stack';
import { SelectionRow, TitleBlock } from '../../ui';

export function LinkUnitScreen({ navigation, route }: ScreenProps<'LinkUnit'>): ReactNode {
  const [selectedUnit, setSelectedUnit] = useState(route.params);
  const { showSuccess } = useFeedback();
  const linkMyUnit = useEndpointMutation(endpoints.linkMyUnit);
  const linkAction = useAction(async (unitId: string, label: string) => {
    await linkMyUnit({ unitId });
    showSuccess(`${formatUnitName(label)} is linked to your account.`);
    navigation.goBack();
  });

  return (
    <UnitSearchScreen
      sort="label"
      header={
        <TitleBlock title="Which home is yours?" subtitle="You'll get its bills and can pay them here." />
      }
      renderUnit={(unit) => (
        <SelectionRow
          role="radio"
          title={formatUnitName(unit.label)}
          subtitle={formatOwnerNames(listResidentNames(unit))}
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
            onPress={() => linkAction.run(selectedUnit.unitId, selectedUnit.label)}
          />
        )
      }
    />
  );
}
