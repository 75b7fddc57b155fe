import { centsField, endpoints, formatCount } from '@hoa/contract';
import * as v from 'valibot';
import { useEndpointMutation } from '../../../api/hooks';
import { useSubmitForm, type SubmitForm } from '../../../components/forms/use-submit-form';
import { useCreateId } from '../../../components/forms/use-upsert';
import { parseUnitList } from './parse-unit-list';

const unitListSchema = v.pipe(
  v.object({
    list: v.pipe(
      v.string(),
      v.transform(parseUnitList),
      v.check(
        (list) => list.errorMessage === undefined,
        (issue) => String(issue.input.errorMessage),
      ),
    ),
    defaultDuesCents: v.nullable(centsField),
  }),
  v.forward(
    v.check(
      ({ list, defaultDuesCents }) =>
        defaultDuesCents !== null || list.units.every((unit) => unit.duesCents !== undefined),
      'Enter the dues, or 0 for none.',
    ),
    ['defaultDuesCents'],
  ),
);

export type UnitListForm = SubmitForm<
  v.InferInput<typeof unitListSchema>,
  v.InferOutput<typeof unitListSchema>
>;

export function useUnitListForm(onAdded: (description: string) => void): UnitListForm {
  const createUnits = useEndpointMutation(endpoints.createUnits);
  const firstUnitId = useCreateId();
  return useSubmitForm({
    schema: unitListSchema,
    defaultValues: { list: '', defaultDuesCents: null },
    async onSubmit({ list, defaultDuesCents }) {
      // The server recognizes a repeated batch by the id of its first unit.
      const units = list.units.map(({ label, duesCents }, index) => ({
        id: index === 0 ? firstUnitId : undefined,
        label,
        duesCents: duesCents ?? defaultDuesCents ?? 0,
      }));
      await createUnits({ units });
      onAdded(formatCount(units.length, 'unit'));
    },
  });
}
