import { formatCount, type RosterImportResult } from '@hoa/contract';
import type { ReactNode } from 'react';
import { FormResultScreen } from '../../../components/forms/FormResultScreen';
import { Footnote } from '../../../ui';
import { ImportTotals } from './ImportTotals';
import { InvitationOffer } from './InvitationOffer';

export function ImportResult({ result }: { result: RosterImportResult }): ReactNode {
  return (
    <FormResultScreen
      title={`${formatCount(result.unitCount, 'unit')} imported`}
      message="You'll find them under Dues."
    >
      <InvitationOffer />
      <ImportTotals totals={result} postedDuesCents={result.postedDuesCents} />
      {result.owedCents + result.creditCents > 0 && (
        <Footnote>Wrong balances? Under Dues, tap + and then “Undo a bill or import”.</Footnote>
      )}
    </FormResultScreen>
  );
}
