import { formatDate, formatUnitName, type CalendarDate } from '@hoa/contract';
import type { ReactNode } from 'react';
import { Badge, TitleBlock } from '../../ui';
import { formatOwnerNames } from './unit-text';

interface OwnershipTitleProps {
  ownership: { unitLabel: string; ownerNames: string[]; closedOn: CalendarDate | null };
}

export function OwnershipTitle({ ownership }: OwnershipTitleProps): ReactNode {
  const { unitLabel, ownerNames, closedOn } = ownership;
  return (
    <TitleBlock
      title={formatUnitName(unitLabel)}
      subtitle={formatOwnerNames(ownerNames)}
      badge={closedOn !== null && <Badge label={`Sold ${formatDate(closedOn, 'medium')}`} />}
    />
  );
}
