import {
  endpoints,
  formatCents,
  formatUnitName,
  parseShare,
  resolveShares,
  shareTextField,
  type UnitDetail,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import * as v from 'valibot';
import { useEndpointCall, useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import { QueryGate } from '../../../components/screens/QueryScreen';
import {
  describeShareReading,
  getShareText,
  SHARE_INPUT_PROPS,
  ShareWarning,
} from '../../../components/units/shares';
import type { ScreenProps } from '../../../navigation/stack';
import { Button, SkeletonForm, TextField } from '../../../ui';
import { UnitFields } from './UnitFields';

/** The share stays text until it is saved, because the other units' shares decide what 0.5 means. */
const formSchema = v.object({
  ...endpoints.createUnit.request.entries,
  assessmentShare: v.optional(v.nullable(shareTextField)),
});

function readShare({ otherShares }: UnitDetail, text: string | null | undefined): string | null {
  return resolveShares([parseShare(text ?? '')], otherShares)[0] ?? null;
}

function ShareField({
  unit,
  control,
}: {
  unit: UnitDetail;
  control: Control<v.InferInput<typeof formSchema>>;
}): ReactNode {
  const navigation = useNavigation<ScreenProps<'UnitEditor'>['navigation']>();
  const text = useWatch({ control, name: 'assessmentShare' });
  const share = readShare(unit, text);
  const { total, unitCount, missingCount } = unit.otherShares;
  const shares = {
    total: total + Number(share),
    unitCount: unitCount + 1,
    missingCount: share === null ? missingCount + 1 : missingCount,
  };
  return (
    <>
      <TextField
        control={control}
        name="assessmentShare"
        label="Share"
        placeholder="Such as 8.33% or 1/12"
        hint={describeShareReading(text ?? '', share) ?? 'Its part of the costs, if homes pay by percentage.'}
        isOptional
        {...SHARE_INPUT_PROPS}
      />
      {unit.archivedOn === null && (
        <ShareWarning
          shares={shares}
          action={{ label: 'See all', onPress: () => navigation.replace('Shares') }}
        />
      )}
    </>
  );
}

function UnitForm({ unit }: { unit: UnitDetail }): ReactNode {
  const navigation = useNavigation<ScreenProps<'UnitEditor'>['navigation']>();
  const { showSuccess } = useFeedback();
  const updateUnit = useEndpointMutation(endpoints.updateUnit);
  const getUnit = useEndpointCall(endpoints.getUnit);
  const form = useEditorForm({
    schema: formSchema,
    record: unit,
    fetchRecord: () => getUnit({ unitId: unit.id }),
    getFormValues: ({ label, duesCents, streetAddress, assessmentShare }) => ({
      label,
      duesCents,
      streetAddress,
      assessmentShare: getShareText(assessmentShare),
    }),
    fields: {
      label: { label: 'Unit' },
      duesCents: { label: 'Dues', formatValue: formatCents },
      streetAddress: { label: 'Street address' },
      assessmentShare: { label: 'Share' },
    },
    async onSubmit(values, baseRevision): Promise<void> {
      const isShareEdited = values.assessmentShare !== form.recordMerge?.getBase().values.assessmentShare;
      const assessmentShare = isShareEdited ? readShare(unit, values.assessmentShare) : undefined;
      await updateUnit({ ...values, assessmentShare, unitId: unit.id, baseRevision });
      showSuccess(`${formatUnitName(values.label)} saved.`);
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} submitLabel="Save changes">
      <UnitFields form={form} duesHint="A correction starts with the next bill, and sends no letter." />
      <ShareField unit={unit} control={form.control} />
      {unit.archivedOn === null && (
        <Button
          label="Remove this unit"
          variant="danger"
          onPress={() => navigation.replace('RemoveUnit', { unitId: unit.id })}
        />
      )}
    </FormScreen>
  );
}

export function UnitEditorScreen({ route }: ScreenProps<'UnitEditor'>): ReactNode {
  const query = useEndpointQuery(endpoints.getUnit, route.params);
  return (
    <QueryGate query={query} subject="this unit" skeleton={<SkeletonForm fieldCount={4} />}>
      {(unit) => <UnitForm unit={unit} />}
    </QueryGate>
  );
}
