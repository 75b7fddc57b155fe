import { formatCents, formatDate, formatNumber, type StatementLine } from '@hoa/contract';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { Footnote, Row, RowGroup, RowValue, Section } from '../../../ui';

const MAX_LINE_COUNT = 12;

/** The newest of `lines`, which are ordered oldest first. */
export function StatementLines({ lines }: { lines: StatementLine[] }): ReactNode {
  if (lines.length === 0) {
    return <Footnote icon={FileText}>There were no charges or payments on these dates.</Footnote>;
  }
  const newestLines = lines.slice(-MAX_LINE_COUNT).reverse();
  return (
    <Section title="On this statement">
      <RowGroup>
        {newestLines.map(({ id, title, postedOn, balanceChangeCents }) => (
          <Row
            key={id}
            title={title}
            subtitle={formatDate(postedOn, 'medium')}
            trailing={
              <RowValue
                value={formatCents(balanceChangeCents)}
                color={balanceChangeCents < 0 ? 'primary' : 'text'}
              />
            }
          />
        ))}
      </RowGroup>
      {lines.length > MAX_LINE_COUNT && (
        <Footnote icon={FileText}>The PDF lists all {formatNumber(lines.length)} entries.</Footnote>
      )}
    </Section>
  );
}
