import {
  addCalendarDays,
  endpoints,
  formatDate,
  formatRecentDate,
  getEarliestHearingDate,
  getFirstDateAfterCurePeriod,
  getHearingMailingDeadline,
  getLatestDate,
  type EndpointRequest,
  type LetterPreview,
  type Violation,
  type ViolationFacts,
} from '@hoa/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useEndpointMutation } from '../../../api/hooks';
import { StateLimitNote } from '../../../components/details/StateLimitNote';
import { DateField, TimeField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useReviewedForm } from '../../../components/forms/use-reviewed-form';
import { useLedgerPreview } from '../../../components/ledger-preview/use-ledger-preview';
import { LetterReviewStep } from '../../../components/letters/LetterReviewStep';
import type { ScreenProps } from '../../../navigation/stack';
import { Banner, TextField } from '../../../ui';
import { ViolationGate } from './ViolationGate';
import { ViolationTitle } from './ViolationTitle';

const PROPOSED_TIME = '18:30';
/** Leaves the board time to get to the post office. */
const MAILING_DAYS = 3;

type Schedule = EndpointRequest<typeof endpoints.previewHearingNotice>;

function getDefaultValues(facts: ViolationFacts): Schedule {
  const { date, time = PROPOSED_TIME, location = '', evidence = '' } = facts.hearing?.schedule ?? {};
  const earliestDate = getEarliestHearingDate(facts.today);
  const proposedDate = getLatestDate(
    addCalendarDays(earliestDate, MAILING_DAYS),
    getFirstDateAfterCurePeriod(facts),
  );
  return { date: date !== undefined && date >= earliestDate ? date : proposedDate, time, location, evidence };
}

interface NoticeReviewProps {
  violationId: string;
  schedule: Schedule;
  onEdit: () => void;
}

function NoticeReview({ violationId, schedule, onEdit }: NoticeReviewProps): ReactNode {
  const scheduleHearing = useEndpointMutation(endpoints.scheduleHearing);
  const state = useLedgerPreview(endpoints.previewHearingNotice, { ...schedule, violationId });

  async function sendNotice({ previewHash }: LetterPreview): Promise<string> {
    await scheduleHearing({ ...schedule, violationId, previewHash });
    return 'The hearing notice is ready to mail.';
  }

  return <LetterReviewStep state={state} sendLabel="Issue this notice" onSend={sendNotice} onEdit={onEdit} />;
}

function ScheduleForm({ violation }: { violation: Violation }): ReactNode {
  const { facts, today } = violation;
  const { form, reviewedValues, resumeEditing } = useReviewedForm({
    schema: endpoints.previewHearingNotice.request,
    defaultValues: getDefaultValues(facts),
  });
  const { control } = form;
  const date = useWatch({ control, name: 'date' });
  const firstFineDate = getFirstDateAfterCurePeriod(facts);
  if (reviewedValues !== undefined) {
    return <NoticeReview violationId={violation.id} schedule={reviewedValues} onEdit={resumeEditing} />;
  }
  return (
    <FormScreen
      form={form}
      submitLabel="Preview the notice"
      offlineReason="Connect to the internet to set a hearing."
    >
      <ViolationTitle violation={violation} />
      <DateField
        control={control}
        name="date"
        label="Date"
        hint={`Send the notice by certified mail by ${formatDate(getHearingMailingDeadline(date), 'weekday')}.`}
        minimumDate={getEarliestHearingDate(today)}
      />
      {date < firstFineDate && (
        <Banner
          tone="info"
          title={`There can be no fine before ${formatRecentDate(firstFineDate, today)}.`}
          message="On this date the owner still has time to fix it."
        />
      )}
      <TimeField control={control} name="time" label="Time" />
      <TextField
        control={control}
        name="location"
        label="Place"
        placeholder="An address or a video link"
        onNext={() => form.setFocus('evidence')}
      />
      <TextField
        control={control}
        name="evidence"
        label="Other evidence"
        placeholder="Such as later inspections or complaints"
        hint="The description and photos are already included."
        multiline
        isOptional
      />
      {facts.rules.isHearingRequired && (
        <StateLimitNote settings={violation.limitSettings} kinds={['hearing']} />
      )}
    </FormScreen>
  );
}

export function ScheduleHearingScreen({ route }: ScreenProps<'ScheduleHearing'>): ReactNode {
  return (
    <ViolationGate violationId={route.params.violationId}>
      {(violation) => <ScheduleForm violation={violation} />}
    </ViolationGate>
  );
}
