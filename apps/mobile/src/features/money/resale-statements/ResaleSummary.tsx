import {
  formatBalance,
  formatCents,
  formatDate,
  formatDuesSchedule,
  formatRecentDate,
  joinDetails,
  type ResaleCharge,
  type ResalePreview,
} from '@hoa/contract';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { UnprintableCharactersBanner } from '../../../components/files/UnprintableCharactersBanner';
import { useMembership } from '../../../session/contexts';
import { DetailRow, Footnote, Row, RowGroup, RowValue, Section } from '../../../ui';

function ChargeRow({ charge, note }: { charge: ResaleCharge; note?: string }): ReactNode {
  const { today } = useMembership();
  return (
    <Row
      title={charge.title}
      subtitle={joinDetails([formatRecentDate(charge.dueDate, today), note])}
      trailing={<RowValue value={formatCents(charge.amountCents)} />}
    />
  );
}

function PayoffSection({ preview }: { preview: ResalePreview }): ReactNode {
  const { processingPaymentCents, transferFeeCents } = preview;
  const notes = [
    'This assumes that nothing more is paid before closing.',
    processingPaymentCents > 0 &&
      `A bank payment of ${formatCents(processingPaymentCents)} hasn't cleared, and isn't counted.`,
    preview.isAutopayEnrolled && "The seller's autopay may pay some of these dues first.",
  ];
  return (
    <Section title="What the seller owes">
      <RowGroup>
        <Row title="Balance today" trailing={<RowValue value={formatBalance(preview.balanceCents)} />} />
        {preview.upcomingCharges.map((charge, index) => (
          <ChargeRow key={index} charge={charge} />
        ))}
        {preview.buyerCharges.map((charge, index) => (
          <ChargeRow
            key={index}
            charge={{ ...charge, amountCents: -charge.amountCents }}
            note="the buyer's to pay"
          />
        ))}
        <DetailRow label="Payoff amount" value={formatBalance(preview.payoffCents)} isTotal />
        {transferFeeCents > 0 && (
          <DetailRow label="Transfer fee, on top" value={formatCents(transferFeeCents)} />
        )}
      </RowGroup>
      <Footnote>{notes.filter(Boolean).join(' ')}</Footnote>
    </Section>
  );
}

function BuyerSection({ preview }: { preview: ResalePreview }): ReactNode {
  const { dues, reserveBalanceCents } = preview;
  const rows = [
    {
      title: 'Regular dues',
      lines: [
        formatDuesSchedule(dues),
        ...dues.changes.map(
          ({ duesCents, effectiveDate }) =>
            `${formatCents(duesCents)} from ${formatDate(effectiveDate, 'medium')}`,
        ),
      ],
    },
    {
      title: 'Assessments due after closing',
      lines: preview.laterInstallments.map(
        ({ amountCents, dueDate }) => `${formatCents(amountCents)} on ${formatDate(dueDate, 'medium')}`,
      ),
    },
    { title: 'Open violations', lines: preview.violations.map(({ category }) => category) },
    { title: 'Approved changes', lines: preview.approvedChanges.map(({ title }) => title) },
    {
      title: 'Reserve balance',
      lines: [reserveBalanceCents === null ? 'Not stated' : formatCents(reserveBalanceCents)],
    },
  ];
  return (
    <Section title="What the buyer learns">
      <RowGroup>
        {rows.map(({ title, lines }) => (
          <DetailRow key={title} label={title} value={lines.join('\n') || 'None'} />
        ))}
      </RowGroup>
    </Section>
  );
}

/** All that the PDF of `preview` will say. */
export function ResaleSummary({ preview }: { preview: ResalePreview }): ReactNode {
  return (
    <>
      <UnprintableCharactersBanner characters={preview.unprintableCharacters} />
      <PayoffSection preview={preview} />
      <BuyerSection preview={preview} />
      <Footnote icon={Lock}>
        {"The seller gets a copy. A statement can't be changed, but a newer one replaces it."}
      </Footnote>
    </>
  );
}
