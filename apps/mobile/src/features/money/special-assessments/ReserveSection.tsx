import {
  endpoints,
  formatCents,
  getAssessedCents,
  type SpecialAssessment,
  type SpecialAssessmentDetail,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { DetailRow, IconTile, Row, RowGroup, Section } from '../../../ui';

interface ReserveSectionProps {
  assessment: SpecialAssessment;
  reserves: NonNullable<SpecialAssessmentDetail['reserves']>;
}

export function ReserveSection({
  assessment,
  reserves: { collectedCents, movedCents },
}: ReserveSectionProps): ReactNode {
  const navigation = useNavigation();
  const bankAccounts = useEndpointQuery(endpoints.getAccountingSetup, {}).data?.bankAccounts;
  const readyCents = collectedCents - movedCents;
  const remainingCents = Math.max(0, getAssessedCents(assessment) - movedCents);

  function recordTransfer(): void {
    const reserveAccount = bankAccounts?.find(
      ({ fund, closedOn }) => fund === 'reserve' && closedOn === null,
    );
    const template = {
      amountCents: readyCents,
      toBankAccountId: reserveAccount?.id,
      memo: assessment.memo,
      specialAssessmentId: assessment.id,
    };
    navigation.navigate('BankTransferEditor', { template });
  }

  return (
    <Section title="Reserves">
      <RowGroup>
        <DetailRow label="Moved so far" value={formatCents(movedCents)} />
        <DetailRow label="Still to move" value={formatCents(remainingCents)} />
        {readyCents > 0 && (
          <Row
            leading={<IconTile icon={ArrowRightLeft} tone="primary" />}
            title="Record a transfer"
            subtitle={`${formatCents(readyCents)} is ready to move`}
            onPress={recordTransfer}
          />
        )}
      </RowGroup>
    </Section>
  );
}
