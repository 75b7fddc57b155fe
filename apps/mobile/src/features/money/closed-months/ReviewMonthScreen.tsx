import {
  endpoints,
  formatCount,
  formatMonth,
  getTreasurerReportTitle,
  type ClosedMonth,
} from '@hoa/contract';
import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FileRow } from '../../../components/files/FileRow';
import { useOpenFile } from '../../../components/files/use-remote-file';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { IconRows, type IconRow } from '../../../components/rows/IconRows';
import type { ScreenProps } from '../../../navigation/stack';
import { RowGroup, TextField } from '../../../ui';

function listChecks({ exceptionCount }: ClosedMonth): IconRow[] {
  return [
    {
      icon: Landmark,
      title: 'Compare with the bank',
      subtitle: 'Get its statement yourself',
    },
    { icon: ReceiptText, title: 'Read the bank register', subtitle: 'You should know everyone who was paid' },
    {
      icon: Search,
      title:
        exceptionCount === 0
          ? 'No exceptions this month'
          : `Look at the ${formatCount(exceptionCount, 'exception')}`,
      subtitle: 'Voids, credits, new payees and the like',
    },
  ];
}

export function ReviewMonthScreen({ navigation, route }: ScreenProps<'ReviewMonth'>): ReactNode {
  const { closedMonth } = route.params;
  const { month, pdfUrl } = closedMonth;
  const { showSuccess } = useFeedback();
  const reviewMonth = useEndpointMutation(endpoints.reviewClosedMonth);
  const form = useSubmitForm({
    schema: endpoints.reviewClosedMonth.request,
    defaultValues: { note: '' },
    async onSubmit({ note }) {
      await reviewMonth({ closedMonthId: closedMonth.id, note });
      showSuccess('Your review is on the report.');
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} submitLabel="I reviewed it">
      <RowGroup>
        <FileRow
          icon={FileText}
          title="Treasurer's report"
          subtitle={formatMonth(month, 'monthYear')}
          file={{ url: pdfUrl, title: getTreasurerReportTitle(month), extension: 'pdf' }}
          action={useOpenFile()}
        />
      </RowGroup>
      <IconRows rows={listChecks(closedMonth)} tone="neutral" />
      <TextField
        control={form.control}
        name="note"
        label="Note"
        hint="Only the board sees this."
        isOptional
        multiline
      />
    </FormScreen>
  );
}
