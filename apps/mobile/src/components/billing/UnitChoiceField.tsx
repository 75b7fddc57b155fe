import { formatCents, formatCount, type DuesGroup } from '@hoa/contract';
import type { ReactNode } from 'react';
import { Field, RowGroup, SelectionRow, Text } from '../../ui';
import { countUnits, type UnitChoice } from './unit-choice';
import { UnitChecklist } from './UnitChecklist';

/** With more distinct amounts than this, dues are set per unit and a group means nothing to the board. */
const MAX_GROUP_OPTION_COUNT = 5;

interface UnitChoiceFieldProps {
  groups: DuesGroup[];
  choice: UnitChoice;
  onChange: (choice: UnitChoice) => void;
}

function UnitCount({ count }: { count: number }): ReactNode {
  return (
    <Text variant="caption" color="textMuted">
      {formatCount(count, 'unit')}
    </Text>
  );
}

export function UnitChoiceField({ groups, choice, onChange }: UnitChoiceFieldProps): ReactNode {
  const groupOptions = groups.length > 1 && groups.length <= MAX_GROUP_OPTION_COUNT ? groups : [];
  const selectedUnits = choice.type === 'units' ? choice.units : undefined;
  return (
    <Field label="Which units?">
      <RowGroup>
        <SelectionRow
          role="radio"
          title="All of them"
          trailing={<UnitCount count={countUnits(groups)} />}
          isSelected={choice.type === 'all'}
          onPress={() => onChange({ type: 'all' })}
        />
        {groupOptions.map(({ duesCents, unitCount }) => (
          <SelectionRow
            key={duesCents}
            role="radio"
            title={`Those paying ${formatCents(duesCents)}`}
            trailing={<UnitCount count={unitCount} />}
            isSelected={choice.type === 'dues' && choice.duesCents === duesCents}
            onPress={() => onChange({ type: 'dues', duesCents })}
          />
        ))}
        <SelectionRow
          role="radio"
          title="Let me choose"
          trailing={selectedUnits && <UnitCount count={selectedUnits.length} />}
          isSelected={choice.type === 'units'}
          onPress={() => onChange({ type: 'units', units: selectedUnits ?? [] })}
        />
      </RowGroup>
      {selectedUnits && (
        <UnitChecklist
          selectedUnits={selectedUnits}
          onChange={(units) => onChange({ type: 'units', units })}
        />
      )}
    </Field>
  );
}
