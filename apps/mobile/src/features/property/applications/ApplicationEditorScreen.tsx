import {
  canManageCommunity,
  endpoints,
  formatDate,
  formatUnitName,
  isShortUnitLabel,
  type ApplicationDetail,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import * as v from 'valibot';
import { useEndpointCall, useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import {
  attachmentDraftsSchema,
  AttachmentField,
  formatAttachmentDrafts,
  toAttachmentDrafts,
  useAttachmentUpload,
} from '../../../components/files/attachments';
import { DateField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { UnitField } from '../../../components/forms/UnitField';
import { useBackgroundDraft } from '../../../components/forms/use-background-draft';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import { useUpsert } from '../../../components/forms/use-upsert';
import { QueryGate } from '../../../components/screens/QueryScreen';
import { NoUnitState } from '../../../components/units/NoUnitState';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { listOwnedUnits } from '../../../session/selection';
import { ChoiceField, Footnote, ScrollScreen, TextField } from '../../../ui';

const DESCRIPTION_LINE_COUNT = 5;

const formSchema = v.object({
  ...endpoints.createApplication.request.entries,
  attachments: attachmentDraftsSchema,
});

type FormControl = Control<v.InferInput<typeof formSchema>, unknown, v.InferOutput<typeof formSchema>>;

/** An owner of one unit has no choice to make. */
function ApplicantField({ control }: { control: FormControl }): ReactNode {
  const membership = useMembership();
  const ownedUnits = listOwnedUnits(membership);
  if (canManageCommunity(membership)) {
    return (
      <UnitField
        control={control}
        name="unitId"
        label="Unit"
        hint="Your own, or one whose owner applied on paper."
      />
    );
  }
  if (ownedUnits.length === 1) {
    return null;
  }
  return (
    <ChoiceField
      control={control}
      name="unitId"
      label="Which home is it for?"
      options={ownedUnits.map(({ id, label }) => ({ value: id, label: formatUnitName(label) }))}
      columnCount={ownedUnits.every(({ label }) => isShortUnitLabel(label)) ? 3 : 1}
    />
  );
}

interface ApplicationFormProps {
  /** Undefined for a new application. */
  application?: ApplicationDetail;
  defaultUnitId?: string;
}

function ApplicationForm({ application, defaultUnitId = '' }: ApplicationFormProps): ReactNode {
  const navigation = useNavigation<ScreenProps<'ApplicationEditor'>['navigation']>();
  const membership = useMembership();
  const { today } = membership;
  const ownedUnits = listOwnedUnits(membership);
  const { showSuccess } = useFeedback();
  const getApplication = useEndpointCall(endpoints.getApplication);
  const createApplication = useEndpointMutation(endpoints.createApplication);
  const updateApplication = useEndpointMutation(endpoints.updateApplication);
  const uploadAttachments = useAttachmentUpload();
  const { id: applicationId, upsertRecord } = useUpsert(application?.id);
  const form = useEditorForm({
    schema: formSchema,
    record: application,
    fetchRecord: async () => application && getApplication({ applicationId }),
    getFormValues: (record) => ({
      unitId: record?.unitId ?? defaultUnitId,
      title: record?.title ?? '',
      description: record?.description ?? '',
      receivedOn: record?.receivedOn ?? today,
      attachments: toAttachmentDrafts(record?.attachments ?? []),
    }),
    fields: {
      unitId: { label: 'Unit' },
      title: { label: 'The change' },
      description: { label: 'Details' },
      receivedOn: { label: 'Received on', formatValue: (date) => formatDate(date, 'long') },
      attachments: { label: 'Photos and plans', formatValue: formatAttachmentDrafts },
    },
    async onSubmit({ attachments, unitId, ...values }, baseRevision) {
      const fields = { ...values, attachmentIds: await uploadAttachments(attachments) };
      const { isEnteredByBoard } = await upsertRecord({
        create: () => createApplication({ ...fields, id: applicationId, unitId }),
        update: () => updateApplication({ ...fields, applicationId, baseRevision }),
      });
      if (application === undefined) {
        showSuccess(isEnteredByBoard ? 'Application entered.' : 'Your application was sent.');
        navigation.replace('Application', { applicationId });
      } else {
        showSuccess('Changes saved.');
        navigation.goBack();
      }
    },
  });
  useBackgroundDraft(form, `application.${application?.id ?? 'new'}`);
  const { control } = form;
  const unitId = useWatch({ control, name: 'unitId' });
  const isOwner = ownedUnits.some(({ id }) => id === unitId);
  const createLabel = isOwner ? 'Send application' : 'Enter application';

  return (
    <FormScreen
      form={form}
      submitLabel={application === undefined ? createLabel : 'Save changes'}
      offlineReason="You're offline. Keep writing, and finish when you're back online."
    >
      {application === undefined && <ApplicantField control={control} />}
      <TextField
        control={control}
        name="title"
        label="The change"
        placeholder="Such as a cedar fence, 6 feet"
        onNext={() => form.setFocus('description')}
      />
      <TextField
        control={control}
        name="description"
        label="Details"
        placeholder="Where it goes, its size, materials and color, and when work would start"
        multiline
        minLineCount={DESCRIPTION_LINE_COUNT}
      />
      {!isOwner && (
        <DateField
          control={control}
          name="receivedOn"
          label="Received on"
          hint="The board's time to decide counts from this day."
          maximumDate={today}
        />
      )}
      <AttachmentField control={control} name="attachments" label="Photos and plans" />
      {isOwner && <Footnote icon={Clock}>Please wait for the board’s letter before you start.</Footnote>}
    </FormScreen>
  );
}

/** An owner starts with their selected unit, and the board with `unitId`. */
function NewApplication({ unitId }: { unitId: string | undefined }): ReactNode {
  const membership = useMembership();
  const ownedUnits = listOwnedUnits(membership);
  if (canManageCommunity(membership)) {
    return <ApplicationForm defaultUnitId={unitId} />;
  }
  const ownUnit = ownedUnits.find(({ id }) => id === membership.unit?.id) ?? ownedUnits[0];
  if (ownUnit === undefined) {
    return (
      <ScrollScreen>
        <NoUnitState />
      </ScrollScreen>
    );
  }
  return <ApplicationForm defaultUnitId={ownUnit.id} />;
}

export function ApplicationEditorScreen({ route }: ScreenProps<'ApplicationEditor'>): ReactNode {
  const { applicationId, unitId } = route.params ?? {};
  const query = useEndpointQuery(
    endpoints.getApplication,
    applicationId === undefined ? null : { applicationId },
  );
  if (applicationId === undefined) {
    return <NewApplication unitId={unitId} />;
  }
  return (
    <QueryGate query={query} subject="this application">
      {(application) => <ApplicationForm application={application} />}
    </QueryGate>
  );
}
