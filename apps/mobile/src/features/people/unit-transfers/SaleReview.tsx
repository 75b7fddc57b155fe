import {
  endpoints,
  formatBalance,
  formatCents,
  formatCount,
  formatDate,
  formatNames,
  formatUnitName,
  sumCents,
  type EndpointRequest,
  type SalePreview,
  type SaleSelection,
  type Unit,
} from '@hoa/contract';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import { useState, type ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { ReviewStep } from '../../../components/forms/ReviewStep';
import { PreviewGate } from '../../../components/ledger-preview/PreviewGate';
import { useLedgerPreview } from '../../../components/ledger-preview/use-ledger-preview';
import { IconRows, type IconRow } from '../../../components/rows/IconRows';
import { useLastDefined } from '../../../components/screens/use-last-defined';
import { Banner, DetailRow, RowGroup, Section, SkeletonRows, TitleBlock } from '../../../ui';
import { getPreviewedSelection, SaleChoices } from './SaleChoices';
import type { RecordedSale } from './SaleResult';

type SaleValues = EndpointRequest<typeof endpoints.transferUnit>;

function listConsequences(
  { sellerEmails, isAutopayEnrolled, applicationTitles }: SalePreview,
  { email }: SaleValues['buyer'],
): IconRow[] {
  const statementText =
    sellerEmails.length > 0
      ? { title: 'The seller gets a final statement', subtitle: formatNames(sellerEmails) }
      : { title: 'The seller has no e-mail address', subtitle: 'You can print their final statement next' };
  const invitationText = email
    ? { title: 'The buyer gets an invitation', subtitle: email }
    : {
        title: 'The buyer has no e-mail address',
        subtitle: 'They get no invitation, and their bills go on paper',
      };
  return [
    {
      icon: Lock,
      title: "The seller's access ends",
      subtitle: isAutopayEnrolled ? 'Their autopay ends too' : 'This home leaves their app',
    },
    ...(applicationTitles.length > 0
      ? [
          {
            icon: PencilRuler,
            title: "The seller's open applications close",
            subtitle: applicationTitles.join('\n'),
          },
        ]
      : []),
    { icon: FileText, ...statementText },
    { icon: Mail, ...invitationText },
  ];
}

function SaleOutcome({ preview, buyer }: { preview: SalePreview; buyer: SaleValues['buyer'] }): ReactNode {
  const { voidedLateFeeCents, addedLateFeeCents, upcomingInstallments } = preview;
  const upcomingCents = sumCents(upcomingInstallments.map((installment) => installment.amountCents));
  return (
    <Section title="After the sale">
      <RowGroup>
        {voidedLateFeeCents > 0 && (
          <DetailRow label="Late fees removed" value={formatCents(voidedLateFeeCents)} />
        )}
        {addedLateFeeCents > 0 && (
          <DetailRow label="Seller's new late fees" value={formatCents(addedLateFeeCents)} />
        )}
        <DetailRow label="Seller's balance" value={formatBalance(preview.sellerBalanceCents)} isTotal />
        <DetailRow label="Buyer's balance" value={formatBalance(preview.buyerBalanceCents)} isTotal />
      </RowGroup>
      {upcomingCents > 0 && (
        <Banner
          tone="info"
          title={`${formatCents(upcomingCents)} of special assessments is still to come.`}
          message={`The buyer gets a letter, and is billed for it in ${formatCount(upcomingInstallments.length, 'payment')}.`}
        />
      )}
      <IconRows rows={listConsequences(preview, buyer)} tone="neutral" />
    </Section>
  );
}

interface SaleReviewProps {
  unit: Unit;
  values: SaleValues;
  selection: SaleSelection;
  onSelect: (selection: SaleSelection) => void;
  onEdit: () => void;
  onRecorded: (sale: RecordedSale) => void;
}

export function SaleReview({
  unit,
  values,
  selection,
  onSelect,
  onEdit,
  onRecorded,
}: SaleReviewProps): ReactNode {
  const { buyer, closingDate } = values;
  const transferUnit = useEndpointMutation(endpoints.transferUnit);
  // If a sale is recorded meanwhile, `unit` refreshes. Its buyer must not become the seller here.
  const [sellerOwnershipId] = useState(unit.ownershipId);
  const sale = { unitId: unit.id, sellerOwnershipId, closingDate };
  const previewState = useLedgerPreview(endpoints.previewSale, { ...sale, ...selection });
  const preview = useLastDefined(previewState.preview);

  async function recordSale(): Promise<null> {
    if (preview !== undefined) {
      const { previewHash, sellerEmails } = preview;
      const transfer = await transferUnit({
        ...values,
        ...sale,
        ...getPreviewedSelection(preview),
        previewHash,
      });
      onRecorded({
        ...transfer,
        unitId: unit.id,
        unitLabel: unit.label,
        buyerName: buyer.name,
        sellerEmails,
      });
    }
    return null;
  }

  return (
    <ReviewStep
      confirmLabel="Record sale"
      isDisabled={previewState.status !== 'ready'}
      onConfirm={recordSale}
      onEdit={onEdit}
    >
      <TitleBlock
        title={formatUnitName(unit.label)}
        subtitle={`Sold to ${buyer.name} on ${formatDate(closingDate, 'medium')}`}
      />
      {preview && <SaleChoices preview={preview} selection={selection} onSelect={onSelect} />}
      <PreviewGate state={previewState} skeleton={<SkeletonRows rowCount={4} />}>
        {(currentPreview) => <SaleOutcome preview={currentPreview} buyer={buyer} />}
      </PreviewGate>
    </ReviewStep>
  );
}
