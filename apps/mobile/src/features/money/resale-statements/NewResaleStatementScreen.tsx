import {
  addCalendarDays,
  endpoints,
  formatBalance,
  formatDate,
  formatUnitName,
  MAX_RESALE_LEAD_DAYS,
  type EndpointRequest,
  type EndpointResponse,
  type ResaleStatement,
} from '@hoa/contract';
import FileText from 'lucide-react-native/icons/file-text';
import Scale from 'lucide-react-native/icons/scale';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useEndpointMutation, useEndpointPages } from '../../../api/hooks';
import { FileRow } from '../../../components/files/FileRow';
import { useOpenFile, useShareFile } from '../../../components/files/use-remote-file';
import { AmountField } from '../../../components/forms/AmountField';
import { DateField } from '../../../components/forms/DateField';
import { FormResultScreen } from '../../../components/forms/FormResultScreen';
import { FormScreen } from '../../../components/forms/FormScreen';
import { ReviewStep } from '../../../components/forms/ReviewStep';
import { useReviewedForm } from '../../../components/forms/use-reviewed-form';
import { useCreateId } from '../../../components/forms/use-upsert';
import { PreviewGate } from '../../../components/ledger-preview/PreviewGate';
import { useLedgerPreview } from '../../../components/ledger-preview/use-ledger-preview';
import { QueryGate } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { Footnote, RowGroup, SkeletonRows, TitleBlock } from '../../../ui';
import { toResaleFile } from './ResaleStatementsScreen';
import { ResaleSummary } from './ResaleSummary';

type UnitParameters = ScreenProps<'NewResaleStatement'>['route']['params'];

function IssuedStatement({
  statement,
  unitLabel,
}: {
  statement: ResaleStatement;
  unitLabel: string;
}): ReactNode {
  const { payoffCents, closingDate } = statement;
  const file = toResaleFile(statement, unitLabel);
  const openAction = useOpenFile();
  const shareAction = useShareFile();
  return (
    <FormResultScreen
      title="Statement issued"
      message={`The payoff on ${formatDate(closingDate, 'long')} is ${formatBalance(payoffCents)}.`}
    >
      <RowGroup>
        <FileRow
          icon={FileText}
          title="Open the PDF"
          subtitle="Check it and sign it"
          file={file}
          action={openAction}
        />
        <FileRow
          icon={Share}
          title="Share or print it"
          subtitle="For the title company"
          file={file}
          action={shareAction}
        />
      </RowGroup>
    </FormResultScreen>
  );
}

interface StatementReviewProps {
  unit: UnitParameters;
  values: EndpointRequest<typeof endpoints.createResaleStatement>;
  onEdit: () => void;
  onIssued: (statement: ResaleStatement) => void;
}

function StatementReview({
  unit: { unitId, unitLabel },
  values,
  onEdit,
  onIssued,
}: StatementReviewProps): ReactNode {
  const createStatement = useEndpointMutation(endpoints.createResaleStatement);
  const state = useLedgerPreview(endpoints.previewResaleStatement, { ...values, unitId });

  async function issueStatement(): Promise<null> {
    onIssued(await createStatement({ ...values, unitId, previewHash: state.preview?.previewHash }));
    return null;
  }

  return (
    <ReviewStep
      confirmLabel="Issue the statement"
      isDisabled={state.status !== 'ready'}
      onConfirm={issueStatement}
      onEdit={onEdit}
    >
      <TitleBlock
        title={formatUnitName(unitLabel)}
        subtitle={`Closing on ${formatDate(values.closingDate, 'long')}`}
      />
      <PreviewGate state={state} skeleton={<SkeletonRows rowCount={4} />}>
        {(preview) => <ResaleSummary preview={preview} />}
      </PreviewGate>
    </ReviewStep>
  );
}

interface StatementFormProps {
  unit: UnitParameters;
  defaults: EndpointResponse<typeof endpoints.listResaleStatements>;
}

function StatementForm({ unit, defaults }: StatementFormProps): ReactNode {
  const { today } = useMembership();
  const id = useCreateId();
  const [statement, setStatement] = useState<ResaleStatement>();
  const { form, reviewedValues, resumeEditing } = useReviewedForm({
    schema: endpoints.createResaleStatement.request,
    defaultValues: {
      id,
      closingDate: '',
      transferFeeCents: defaults.defaultTransferFeeCents || null,
      reserveBalanceCents: null,
    },
  });
  if (statement !== undefined) {
    return <IssuedStatement statement={statement} unitLabel={unit.unitLabel} />;
  }
  if (reviewedValues !== undefined) {
    return (
      <StatementReview unit={unit} values={reviewedValues} onEdit={resumeEditing} onIssued={setStatement} />
    );
  }
  return (
    <FormScreen
      form={form}
      submitLabel="Review the statement"
      offlineReason="Connect to the internet to prepare a statement."
    >
      <TitleBlock title={formatUnitName(unit.unitLabel)} subtitle="What the seller will owe at closing" />
      <DateField
        control={form.control}
        name="closingDate"
        label="Closing date"
        hint={`Up to ${MAX_RESALE_LEAD_DAYS} days ahead.`}
        minimumDate={today}
        maximumDate={addCalendarDays(today, MAX_RESALE_LEAD_DAYS)}
      />
      <AmountField
        control={form.control}
        name="transferFeeCents"
        label="Transfer fee"
        hint="If your documents and state law allow one. Add it to the seller's ledger when the check comes."
        isOptional
      />
      {!defaults.hasReserveAccount && (
        <AmountField
          control={form.control}
          name="reserveBalanceCents"
          label="Reserve balance"
          hint="What the association has in reserves today."
          isOptional
        />
      )}
      <Footnote icon={Scale}>{"This isn't the resale certificate that some states require."}</Footnote>
    </FormScreen>
  );
}

export function NewResaleStatementScreen({ route }: ScreenProps<'NewResaleStatement'>): ReactNode {
  const query = useEndpointPages(endpoints.listResaleStatements, { unitId: route.params.unitId });
  return (
    <QueryGate query={query} subject="this unit">
      {([defaults]) => <StatementForm unit={route.params} defaults={defaults} />}
    </QueryGate>
  );
}
