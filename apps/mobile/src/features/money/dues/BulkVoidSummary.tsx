import { formatCents, formatCount, formatUnitName, type BulkVoidPreview } from '@hoa/contract';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { BalanceChangeRow } from '../../../components/ledger-preview/LedgerPreviewSections';
import { IconRows } from '../../../components/rows/IconRows';
import { DetailRow, Row, RowGroup, Section } from '../../../ui';

const SKIP_EXPLANATIONS: Record<BulkVoidPreview['skippedUnits'][number]['reason'], string> = {
  archived: 'It is archived',
  refunded: 'Its credit was refunded',
};

function describePayments({ paidUnitCount, paidCents }: BulkVoidPreview): string {
  return `${formatCount(paidUnitCount, 'unit')} already paid ${formatCents(paidCents)}`;
}

function describeBalanceChange(changeCents: number): string {
  const direction = changeCents < 0 ? 'less' : 'more';
  return changeCents === 0 ? 'The same' : `${formatCents(Math.abs(changeCents))} ${direction}`;
}

function Totals({ preview }: { preview: BulkVoidPreview }): ReactNode {
  const { chargeCents, creditCents, newDues, lateFeeChangeCents, balanceChangeCents } = preview;
  const newDuesChanges = newDues
    ? [{ title: `New ${newDues.title}`, isVoided: false, balanceChangeCents: newDues.totalCents }]
    : [];
  const changes = [
    { title: 'Charges', isVoided: true, balanceChangeCents: -chargeCents },
    { title: 'Credits', isVoided: true, balanceChangeCents: creditCents },
    { title: 'Late fees', isVoided: lateFeeChangeCents < 0, balanceChangeCents: lateFeeChangeCents },
    ...newDuesChanges,
  ].filter((change) => change.balanceChangeCents !== 0);
  return (
    <RowGroup>
      {changes.map((change) => (
        <BalanceChangeRow key={change.title} {...change} />
      ))}
      {changes.length > 1 && (
        <DetailRow label="Together, owners owe" value={describeBalanceChange(balanceChangeCents)} isTotal />
      )}
    </RowGroup>
  );
}

export function BulkVoidSummary({ preview }: { preview: BulkVoidPreview }): ReactNode {
  const { paidUnitCount, newDues, notifiesOwners, skippedUnits } = preview;
  const paymentRow = {
    icon: HandCoins,
    title: describePayments(preview),
    subtitle: newDues ? 'It goes toward the new dues' : 'It goes toward what they owe next',
  };
  const notificationRow = notifiesOwners
    ? {
        icon: BellRing,
        title: 'Owners are told right away',
        subtitle: 'With your reason and their new balance',
      }
    : { icon: BellOff, title: 'No message goes out', subtitle: 'Owners were not sent a bill for this' };
  return (
    <>
      <Section title="What happens">
        <Totals preview={preview} />
        <IconRows rows={paidUnitCount > 0 ? [paymentRow, notificationRow] : [notificationRow]} />
      </Section>
      {skippedUnits.length > 0 && (
        <Section title="Left as it is">
          <RowGroup>
            {skippedUnits.map(({ label, reason }) => (
              <Row key={label} title={formatUnitName(label)} subtitle={SKIP_EXPLANATIONS[reason]} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
