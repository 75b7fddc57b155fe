import { formatCents, formatCount, formatUnitName } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { AmountField } from '../../../components/forms/AmountField';
import { DetailRow, Footnote, RowGroup, Section, TextField } from '../../../ui';
import { parseUnitList } from './parse-unit-list';
import type { UnitListForm } from './use-unit-list-form';

const PREVIEW_ROW_COUNT = 20;

function formatDues(duesCents: number | null): string {
  return duesCents === null || Number.isNaN(duesCents) ? 'Dues needed' : formatCents(duesCents);
}

function UnitListPreview({ form }: { form: UnitListForm }): ReactNode {
  const [text, defaultDuesCents] = useWatch({ control: form.control, name: ['list', 'defaultDuesCents'] });
  const { units } = parseUnitList(text);
  if (units.length === 0) {
    return null;
  }
  const hiddenCount = units.length - PREVIEW_ROW_COUNT;
  return (
    <Section title={`${formatCount(units.length, 'unit')} to add`}>
      <RowGroup>
        {units.slice(0, PREVIEW_ROW_COUNT).map(({ label, duesCents }) => (
          <DetailRow
            key={label}
            label={formatUnitName(label)}
            value={formatDues(duesCents ?? defaultDuesCents)}
          />
        ))}
      </RowGroup>
      {hiddenCount > 0 && <Footnote>{`And ${formatCount(hiddenCount, 'more unit')}.`}</Footnote>}
    </Section>
  );
}

export function UnitListFields({ form, duesHint }: { form: UnitListForm; duesHint: string }): ReactNode {
  return (
    <>
      <TextField
        control={form.control}
        name="list"
        label="Units"
        placeholder={'Such as:\n1A, 1B, 1C\n2A $175\n12 Oak Lane'}
        hint="Use commas or new lines. For different dues, end the line with the amount."
        autoCapitalize="words"
        autoCorrect={false}
        multiline
      />
      <AmountField control={form.control} name="defaultDuesCents" label="Dues for each" hint={duesHint} />
      <UnitListPreview form={form} />
    </>
  );
}
