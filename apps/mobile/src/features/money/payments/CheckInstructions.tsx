import { formatCents, formatUnitName, getCheckInstructions, type Checkout } from '@hoa/contract';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { StatusHeader } from '../../../components/details/StatusHeader';
import { useMembership } from '../../../session/contexts';
import { Card, DetailRow, Footnote, RowGroup, Section, Text } from '../../../ui';

export function CheckInstructions({ checkout }: { checkout: Checkout }): ReactNode {
  const { communityName } = useMembership();
  const { amountDue, checkInstructions, unitLabel } = checkout;
  const { mailingAddress } = getCheckInstructions({ ...checkout, name: communityName }, unitLabel);
  return (
    <>
      <StatusHeader
        icon={Mail}
        title="Pay by check"
        amount={formatCents(amountDue?.amountCents ?? 0)}
        message="You get a receipt when the board records it."
      />
      {checkInstructions !== '' && (
        <Section title="From your board">
          <Card>
            <Text selectable>{checkInstructions}</Text>
          </Card>
        </Section>
      )}
      <RowGroup>
        {checkInstructions === '' && <DetailRow label="Payable to" value={communityName} />}
        {mailingAddress !== '' && <DetailRow label="Mail to" value={mailingAddress} />}
        <DetailRow label="Memo line" value={formatUnitName(unitLabel)} />
      </RowGroup>
      {checkInstructions === '' && mailingAddress === '' && (
        <Footnote align="center">Ask your board where to send it.</Footnote>
      )}
    </>
  );
}
