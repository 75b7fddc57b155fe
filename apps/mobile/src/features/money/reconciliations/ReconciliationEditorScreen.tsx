import { endpoints, formatDate, formatNames } from '@hoa/contract';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useEndpointCall, useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import {
  attachmentDraftsSchema,
  AttachmentField,
  useAttachmentUpload,
} from '../../../components/files/attachments';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import type { ScreenProps } from '../../../navigation/stack';
import { TitleBlock } from '../../../ui';

const formSchema = v.object({ attachments: attachmentDraftsSchema });

export function ReconciliationEditorScreen({
  navigation,
  route,
}: ScreenProps<'ReconciliationEditor'>): ReactNode {
  const { reconciliation } = route.params;
  const { id: reconciliationId, bankAccountName, statementDate } = reconciliation;
  const { showSuccess } = useFeedback();
  const uploadAttachments = useAttachmentUpload();
  const updateReconciliation = useEndpointMutation(endpoints.updateReconciliation);
  const getReconciliation = useEndpointCall(endpoints.getReconciliation);
  const form = useEditorForm({
    schema: formSchema,
    record: reconciliation,
    fetchRecord: () => getReconciliation({ reconciliationId }),
    getFormValues: ({ attachments }) => ({ attachments: attachments.map(({ id, name }) => ({ id, name })) }),
    fields: {
      attachments: {
        label: 'Statement',
        formatValue: (files) => formatNames(files.map(({ name }) => name)) || 'None',
      },
    },
    async onSubmit({ attachments }, baseRevision) {
      await updateReconciliation({
        reconciliationId,
        baseRevision,
        attachmentIds: await uploadAttachments(attachments),
      });
      showSuccess('Statement saved.');
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} submitLabel="Save statement">
      <TitleBlock title={bankAccountName} subtitle={`Statement of ${formatDate(statementDate, 'long')}`} />
      <AttachmentField
        control={form.control}
        name="attachments"
        label="Statement"
        hint="Attach it before you close the month, so that it goes in the treasurer's report."
      />
    </FormScreen>
  );
}
