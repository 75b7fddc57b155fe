import { endpoints, formatBalance, formatUnitName, type UnitTransfer } from '@hoa/contract';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { FileRow } from '../../../components/files/FileRow';
import { useEndpointPath, useOpenFile } from '../../../components/files/use-remote-file';
import { FormResultScreen } from '../../../components/forms/FormResultScreen';
import { Banner, DetailRow, Footnote, RowGroup } from '../../../ui';

export interface RecordedSale extends UnitTransfer {
  unitId: string;
  unitLabel: string;
  buyerName: string;
  sellerEmails: string[];
}

export function SaleResult({ sale }: { sale: RecordedSale }): ReactNode {
  const openAction = useOpenFile();
  const unitName = formatUnitName(sale.unitLabel);
  const url = useEndpointPath(endpoints.downloadStatement, {
    unitId: sale.unitId,
    ownershipId: sale.sellerOwnershipId,
  });
  return (
    <FormResultScreen title="Sale recorded" message={`${sale.buyerName} now owns ${unitName}.`}>
      <RowGroup>
        <DetailRow label="Seller's balance" value={formatBalance(sale.sellerBalanceCents)} />
        <DetailRow label="Buyer's balance" value={formatBalance(sale.buyerBalanceCents)} />
      </RowGroup>
      {sale.sellerEmails.length === 0 && (
        <Banner
          tone="warning"
          title="The seller has no e-mail address. Print their final statement and mail it."
        />
      )}
      <RowGroup>
        <FileRow
          icon={FileText}
          title="Seller's final statement"
          file={{ url, title: `Final statement ${unitName}`, extension: 'pdf' }}
          action={openAction}
        />
      </RowGroup>
      <Footnote>
        {
          "The seller's ledger stays on the unit's page, where you can record their payments or undo this sale."
        }
      </Footnote>
    </FormResultScreen>
  );
}
