import type { ViolationSummary } from '@hoa/contract';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactNode } from 'react';
import { ViolationRow } from '../../../components/violations/ViolationRow';
import { IconTile, Row, RowGroup, Section } from '../../../ui';

export function EarlierViolations({ violations }: { violations: ViolationSummary[] }): ReactNode {
  if (violations.length === 0) {
    return (
      <RowGroup>
        <Row
          title="No earlier violations"
          subtitle="For this owner"
          leading={<IconTile icon={RotateCcwClock} />}
        />
      </RowGroup>
    );
  }
  return (
    <Section title="This owner's earlier violations">
      <RowGroup>
        {violations.map((violation) => (
          <ViolationRow key={violation.id} violation={violation} />
        ))}
      </RowGroup>
    </Section>
  );
}
