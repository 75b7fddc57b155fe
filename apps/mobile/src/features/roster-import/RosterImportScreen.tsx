import type { RosterImportResult } from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { useAction } from '../../components/use-action';
import { useServices } from '../../services';
import { useMembership } from '../../session/contexts';
import { ColumnsStep, type FieldChoices } from './ColumnsStep';
import { FileStep } from './FileStep';
import { ImportResult } from './ImportResult';
import { ReviewStep } from './ReviewStep';
import { findMappingError, useRosterDraft, type RosterDraft } from './use-roster-draft';

type Step = { name: 'columns' } | { name: 'review' } | { name: 'result'; result: RosterImportResult };

export function RosterImportScreen(): ReactNode {
  const { documentPicker } = useServices();
  const { today } = useMembership();
  const { draft, request, loadPreview } = useRosterDraft();
  const [step, setStep] = useState<Step>({ name: 'columns' });
  // Kept here, so that a corrected file gets the same choices.
  const [fieldChoices, setFieldChoices] = useState<FieldChoices>({});

  const pickAction = useAction(async () => {
    const file = await documentPicker.pickDocument('spreadsheet');
    const preview = file && (await loadPreview(file, { asOfDate: draft?.options.asOfDate ?? today }));
    if (preview) {
      setStep({ name: 'columns' });
    }
  });

  async function reviewMapping({ file, options }: RosterDraft, columnFields: string): Promise<void> {
    const preview = await loadPreview(file, { ...options, columnFields });
    if (preview && findMappingError(preview) === undefined) {
      setStep({ name: 'review' });
    }
  }

  if (draft === undefined) {
    return <FileStep request={request} onChooseFile={pickAction.run} />;
  }
  const { file, options } = draft;
  switch (step.name) {
    case 'columns':
      return (
        <ColumnsStep
          draft={draft}
          request={request}
          fieldChoices={fieldChoices}
          onChangeFieldChoices={setFieldChoices}
          onChooseFile={pickAction.run}
          onChooseSheet={(sheetName) => void loadPreview(file, { asOfDate: options.asOfDate, sheetName })}
          onContinue={(fields) => void reviewMapping(draft, fields.join(','))}
        />
      );
    case 'review':
      return (
        <ReviewStep
          draft={draft}
          request={request}
          onChangeAsOfDate={(asOfDate) => void loadPreview(file, { ...options, asOfDate })}
          onChooseFile={pickAction.run}
          onEditColumns={() => setStep({ name: 'columns' })}
          onImported={(result) => setStep({ name: 'result', result })}
        />
      );
    case 'result':
      return <ImportResult result={step.result} />;
  }
}
