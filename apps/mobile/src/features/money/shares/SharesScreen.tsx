import {
  endpoints,
  formatCount,
  formatShareTotal,
  formatUnitName,
  getShareWarning,
  isShareTotalWhole,
  joinDetails,
  parseShare,
  resolveShares,
  shareTextField,
  splitCents,
  summarizeShares,
  type ShareList,
  type ShareSummary,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useEndpointCall, useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import { QueryGate } from '../../../components/screens/QueryScreen';
import { getShareText } from '../../../components/units/shares';
import { AddUnitsPrompt } from '../../../components/units/UnitSearchScreen';
import {
  Button,
  ButtonRow,
  Footnote,
  RowGroup,
  ScrollScreen,
  SkeletonRows,
  TextButton,
  TitleBlock,
} from '../../../ui';
import { ShareRow, type ShareTexts } from './ShareRow';

const PAGE_SIZE = 50;
/** Shares that follow the dues are percentages with four decimals. */
const STEPS_PER_PERCENT = 10_000;
const STEPS_PER_WHOLE = 100 * STEPS_PER_PERCENT;

const formSchema = v.record(v.string(), v.optional(shareTextField));

/** Returns percentages in the proportions of the dues of `units`. They total exactly 100. */
function listDuesPercentages(units: ShareList['units']): string[] {
  const stepCounts = splitCents(
    STEPS_PER_WHOLE,
    units.map((unit) => unit.duesCents),
  );
  return stepCounts.map((stepCount) => `${stepCount / STEPS_PER_PERCENT}%`);
}

function readShares(units: ShareList['units'], texts: ShareTexts): (string | null)[] {
  const typedShares = units.map(({ unitId }) => parseShare(texts[unitId] ?? ''));
  return resolveShares(typedShares, summarizeShares([]));
}

function describeTotal(summary: ShareSummary): string | undefined {
  const { unitCount, missingCount } = summary;
  if (missingCount === unitCount) {
    return undefined;
  }
  const total = `Total ${formatShareTotal(summary)}`;
  if (missingCount > 0) {
    return joinDetails([total, `${formatCount(missingCount, 'unit')} to go`]);
  }
  return isShareTotalWhole(summary) ? total : `${total}, not 100%`;
}

function SharesForm({ list }: { list: ShareList }): ReactNode {
  const { units } = list;
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const getShares = useEndpointCall(endpoints.getShares);
  const updateShares = useEndpointMutation(endpoints.updateShares);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const form = useEditorForm<ShareList, ShareTexts, ShareTexts>({
    schema: formSchema,
    record: list,
    fetchRecord: () => getShares({}),
    getFormValues: (record) =>
      Object.fromEntries(record.units.map((unit) => [unit.unitId, getShareText(unit.assessmentShare)])),
    fields: Object.fromEntries(units.map((unit) => [unit.unitId, { label: formatUnitName(unit.unitLabel) }])),
    getConfirmation(texts) {
      const warning = getShareWarning(summarizeShares(readShares(units, texts)));
      return warning ? { ...warning, confirmLabel: 'Save anyway', cancelLabel: 'Keep editing' } : undefined;
    },
    async onSubmit(texts, baseRevision): Promise<void> {
      const newShares = readShares(units, texts);
      const baseTexts = form.recordMerge?.getBase().values;
      const editedUnits = units
        .map(({ unitId }, index) => ({ unitId, assessmentShare: newShares[index] ?? null }))
        .filter(({ unitId }) => (texts[unitId] ?? '') !== (baseTexts?.[unitId] ?? ''));
      await updateShares({ units: editedUnits, baseRevision });
      showSuccess('Shares saved.');
      navigation.goBack();
    },
  });
  const shares = readShares(units, useWatch({ control: form.control }));
  const showMoreUnits = (): void => setVisibleCount(visibleCount + PAGE_SIZE);

  function fillShares(texts: string[]): void {
    units.forEach(({ unitId }, index) => form.setValue(unitId, texts[index] ?? '', { shouldDirty: true }));
    form.clearErrors();
  }

  return (
    <FormScreen form={form} submitLabel="Save shares" submitNote={describeTotal(summarizeShares(shares))}>
      <TitleBlock
        title="Each home's part of the costs"
        subtitle="Type them as your declaration has them: 8.33%, 0.0833 or 1/12."
      />
      <ButtonRow>
        <Button
          label="All equal"
          variant="surface"
          shape="pill"
          onPress={() => fillShares(units.map(() => `1/${units.length}`))}
        />
        {units.some((unit) => unit.duesCents > 0) && (
          <Button
            label="Match the dues"
            variant="surface"
            shape="pill"
            onPress={() => fillShares(listDuesPercentages(units))}
          />
        )}
      </ButtonRow>
      <RowGroup>
        {units.slice(0, visibleCount).map((unit, index) => (
          <ShareRow
            key={unit.unitId}
            control={form.control}
            unit={unit}
            share={shares[index] ?? null}
            nextUnitId={units[index + 1]?.unitId}
            focusUnit={form.setFocus}
            onFocus={index === visibleCount - 1 ? showMoreUnits : undefined}
          />
        ))}
      </RowGroup>
      {units.length > visibleCount && <TextButton label="Show more units" onPress={showMoreUnits} />}
      <Footnote>
        New shares change no dues and no assessment that you already have. You can also import them with a
        spreadsheet.
      </Footnote>
    </FormScreen>
  );
}

export function SharesScreen(): ReactNode {
  const query = useEndpointQuery(endpoints.getShares, {});
  if (query.data?.units.length === 0) {
    return (
      <ScrollScreen>
        <AddUnitsPrompt />
      </ScrollScreen>
    );
  }
  return (
    <QueryGate query={query} subject="the shares" skeleton={<SkeletonRows />}>
      {(list) => <SharesForm list={list} />}
    </QueryGate>
  );
}
