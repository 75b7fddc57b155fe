import { formatBalance, formatCents, formatRecentDate, type LedgerPreview } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useMembership } from '../../session/contexts';
import { DetailRow, Row, RowGroup, RowValue, Section, SkeletonBlock } from '../../ui';
import { FigureRow } from '../reports/FigureRow';
import { PreviewGate } from './PreviewGate';
import type { LedgerPreviewState } from './use-ledger-preview';

type PreviewedCharge = LedgerPreview['charges'][number];

const LOADING_HEIGHT = 146;

export function BalanceChangeRow({
  title,
  isVoided,
  balanceChangeCents,
}: LedgerPreview['entries'][number]): ReactNode {
  return (
    <FigureRow
      label={isVoided ? `${title} removed` : title}
      amountCents={balanceChangeCents}
      color={balanceChangeCents < 0 ? 'primary' : 'text'}
    />
  );
}

function describeRemainder({ paidCents, outstandingCents }: PreviewedCharge): string | undefined {
  if (outstandingCents === 0) {
    return 'in full';
  }
  return outstandingCents === -paidCents ? undefined : `${formatCents(outstandingCents)} left`;
}

function ChargeRow({ charge }: { charge: PreviewedCharge }): ReactNode {
  const { today } = useMembership();
  return (
    <Row
      title={charge.title}
      subtitle={`Due ${formatRecentDate(charge.dueDate, today)}`}
      trailing={
        <RowValue value={formatCents(Math.abs(charge.paidCents))} caption={describeRemainder(charge)} />
      }
    />
  );
}

export function PreviewDetails({
  preview,
  title = 'What happens',
}: {
  preview: LedgerPreview;
  title?: string;
}): ReactNode {
  const { entries, charges, creditChangeCents } = preview;
  const paidCharges = charges.filter((charge) => charge.paidCents > 0);
  const reopenedCharges = charges.filter((charge) => charge.paidCents < 0);
  const renderCharge = (charge: PreviewedCharge, index: number): ReactNode => (
    <ChargeRow key={index} charge={charge} />
  );
  return (
    <>
      <Section title={title}>
        <RowGroup>
          <DetailRow label="Balance now" value={formatBalance(preview.previousBalanceCents)} />
          {entries.map((entry, index) => (
            <BalanceChangeRow key={index} {...entry} />
          ))}
          <DetailRow label="New balance" value={formatBalance(preview.balanceCents)} isTotal />
        </RowGroup>
      </Section>
      {reopenedCharges.length > 0 && (
        <Section title="Owed again">
          <RowGroup>{reopenedCharges.map(renderCharge)}</RowGroup>
        </Section>
      )}
      {(paidCharges.length > 0 || creditChangeCents > 0) && (
        <Section title="Where the money goes">
          <RowGroup>
            {paidCharges.map(renderCharge)}
            {creditChangeCents > 0 && (
              <Row
                title="Kept as credit"
                subtitle="For whatever is due next"
                trailing={<RowValue value={formatCents(creditChangeCents)} />}
              />
            )}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

/** Says in dollars what saving a form will do to the ledger. */
export function LedgerPreviewSections({ state }: { state: LedgerPreviewState }): ReactNode {
  const skeleton = (
    <Section title="What happens">
      <SkeletonBlock height={LOADING_HEIGHT} />
    </Section>
  );
  return (
    <PreviewGate state={state} skeleton={skeleton}>
      {(preview) => <PreviewDetails preview={preview} />}
    </PreviewGate>
  );
}

/** One line for a form's footer, where it stays visible above the keyboard. */
export function summarizePreview(state: LedgerPreviewState): string | undefined {
  switch (state.status) {
    case 'unavailable':
      return undefined;
    case 'loading':
      return 'Working out the new balance…';
    case 'ready':
      return `Balance after this: ${formatBalance(state.preview.balanceCents)}`;
    case 'failed':
      return state.message;
  }
}

/** The `disabledReason` of a form that cannot be undone, which waits until its preview is on screen. */
export function getPreviewDisabledReason(state: LedgerPreviewState<unknown>): string | undefined {
  return state.status === 'ready' ? undefined : summarizePreview({ ...state, preview: undefined });
}
