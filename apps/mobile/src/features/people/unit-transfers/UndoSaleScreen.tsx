import { endpoints, formatDate, formatNames, formatUnitName, type SaleUndoPreview } from '@hoa/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Repeat from 'lucide-react-native/icons/repeat';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { MessageLayout } from '../../../components/forms/MessageLayout';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import {
  getPreviewDisabledReason,
  PreviewDetails,
} from '../../../components/ledger-preview/LedgerPreviewSections';
import { PreviewGate } from '../../../components/ledger-preview/PreviewGate';
import { useLedgerPreview } from '../../../components/ledger-preview/use-ledger-preview';
import { IconRows, type IconRow } from '../../../components/rows/IconRows';
import type { ScreenProps } from '../../../navigation/stack';
import { EmptyState, SkeletonRows, TextField, TitleBlock } from '../../../ui';

function listConsequences(preview: SaleUndoPreview, sellerNames: string[], buyerNames: string[]): IconRow[] {
  const { restoredMemberNames, wasAutopayEnrolled, addedRecordTitles } = preview;
  const rows = [
    {
      icon: KeyRound,
      title: 'The seller is the owner again',
      subtitle:
        restoredMemberNames.length > 0
          ? `${formatNames(restoredMemberNames)} can open this home in the app again`
          : formatNames(sellerNames) || 'Nobody is on file',
    },
    {
      icon: UserRoundX,
      title: 'The buyer is removed',
      subtitle: formatNames(buyerNames) || 'Nobody is on file',
    },
  ];
  if (wasAutopayEnrolled) {
    rows.push({
      icon: Repeat,
      title: 'Autopay stays off',
      subtitle: 'The seller is asked to set it up again',
    });
  }
  if (addedRecordTitles.length > 0) {
    const title = 'Newer records go to the seller';
    rows.push({ icon: Wrench, title, subtitle: addedRecordTitles.join('\n') });
  }
  return rows;
}

export function UndoSaleScreen({ navigation, route }: ScreenProps<'UndoSale'>): ReactNode {
  const { seller, buyerNames } = route.params;
  const { transferId } = seller;
  const unitName = formatUnitName(seller.unitLabel);
  const { showSuccess } = useFeedback();
  const undoSale = useEndpointMutation(endpoints.undoSale);
  const previewState = useLedgerPreview(endpoints.previewSaleUndo, { transferId });
  const form = useSubmitForm({
    schema: endpoints.undoSale.request,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await undoSale({ transferId, reason, previewHash: previewState.preview?.previewHash });
      showSuccess(`The sale of ${unitName} is undone.`);
      navigation.goBack();
    },
  });

  if (previewState.status === 'failed' && previewState.retry === undefined) {
    return (
      <MessageLayout>
        <EmptyState
          icon={Lock}
          tone="neutral"
          title="It's too late to undo this sale."
          message={previewState.message}
        />
      </MessageLayout>
    );
  }
  return (
    <FormScreen
      form={form}
      submitLabel="Undo sale"
      submitVariant="destructive"
      disabledReason={getPreviewDisabledReason(previewState)}
    >
      <TitleBlock title={unitName} subtitle={`Sold ${formatDate(seller.closedOn, 'medium')}`} />
      <TextField control={form.control} name="reason" label="Reason" hint="Only the board sees this." />
      <PreviewGate state={previewState} skeleton={<SkeletonRows rowCount={4} />}>
        {(preview) => (
          <>
            <IconRows rows={listConsequences(preview, seller.ownerNames, buyerNames)} tone="neutral" />
            <PreviewDetails title="The seller's ledger" preview={preview.ledger} />
          </>
        )}
      </PreviewGate>
    </FormScreen>
  );
}
