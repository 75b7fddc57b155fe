import { canManageCommunity, endpoints, formatUnitName, isShortUnitLabel } from '@hoa/contract';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { UnitField } from '../../../components/forms/UnitField';
import type { SubmitForm } from '../../../components/forms/use-submit-form';
import { localPhotosSchema } from '../../../components/photos/photo';
import { useMembership } from '../../../session/contexts';
import { ChoiceField, Footnote } from '../../../ui';

export const NO_UNIT_CHOICE = 'no_unit';
const OTHER_UNIT_CHOICE = 'other_unit';

export const requestFormSchema = v.object({
  ...endpoints.createRequest.request.entries,
  /** The id of one of the user's own units, `NO_UNIT_CHOICE` or `OTHER_UNIT_CHOICE`. */
  unitChoice: v.string(),
  photos: localPhotosSchema,
});

type RequestForm = SubmitForm<
  v.InferInput<typeof requestFormSchema>,
  v.InferOutput<typeof requestFormSchema>
>;

const UNIT_VISIBILITY_NOTE = "The unit's owners and the board see this request.";

/** The empty id fails validation until the user picks the other unit. */
function getUnitId(unitChoice: string): string | null {
  if (unitChoice === NO_UNIT_CHOICE) {
    return null;
  }
  return unitChoice === OTHER_UNIT_CHOICE ? '' : unitChoice;
}

/** A resident with one unit has no choice to make. The user's own units can be chosen offline. */
export function RequestUnitFields({ form }: { form: RequestForm }): ReactNode {
  const membership = useMembership();
  const { units } = membership;
  const unitChoice = useWatch({ control: form.control, name: 'unitChoice' });
  const ownOptions = units.map((unit) => ({ value: unit.id, label: formatUnitName(unit.label) }));
  const otherOption = { value: OTHER_UNIT_CHOICE, label: units.length > 0 ? 'Another' : 'A unit' };
  const options = canManageCommunity(membership)
    ? [{ value: NO_UNIT_CHOICE, label: 'No unit' }, ...ownOptions, otherOption]
    : ownOptions;
  if (options.length === 1) {
    return membership.isTenant && <Footnote icon={Eye}>{UNIT_VISIBILITY_NOTE}</Footnote>;
  }
  return (
    <>
      <ChoiceField
        control={form.control}
        name="unitChoice"
        label="Which unit is it for?"
        hint={
          unitChoice === NO_UNIT_CHOICE
            ? 'For a common area. Only the board sees this request.'
            : UNIT_VISIBILITY_NOTE
        }
        options={options}
        columnCount={units.every((unit) => isShortUnitLabel(unit.label)) ? 3 : 1}
        onSelect={() => form.setValue('unitId', getUnitId(form.getValues('unitChoice')))}
      />
      {unitChoice === OTHER_UNIT_CHOICE && <UnitField control={form.control} name="unitId" label="Unit" />}
    </>
  );
}
