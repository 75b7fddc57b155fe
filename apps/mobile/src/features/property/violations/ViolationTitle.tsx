import { formatUnitName, type Violation } from '@hoa/contract';
import type { ReactNode } from 'react';
import { getViolationBadge } from '../../../components/violations/violation-appearance';
import { formatOwnerNames } from '../../../components/units/unit-text';
import { Badge, TitleBlock } from '../../../ui';

export function ViolationTitle({ violation }: { violation: Violation }): ReactNode {
  return (
    <TitleBlock
      title={violation.category}
      subtitle={`${formatUnitName(violation.unitLabel)} · ${formatOwnerNames(violation.ownerNames)}`}
      badge={<Badge {...getViolationBadge(violation, violation.today)} />}
    />
  );
}
