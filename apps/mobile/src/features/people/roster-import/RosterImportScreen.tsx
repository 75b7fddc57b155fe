import { formatCount, type RosterDecision, type RosterImportResult } from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { useAction } from '../../../components/actions/use-action';
import { FormResultScreen } from '../../../components/forms/FormResultScreen';
import type { PickedDocument } from '../../../interfaces/document-picker';
import { useServices } from '../../../services';
import { Footnote } from '../../../ui';
import { ColumnsStep, type FieldChoices } from './ColumnsStep';
import { DecisionsStep, type DecisionAnswers } from './DecisionsStep';
import { FileStep } from './FileStep';
import { ImportTotals } from './ImportTotals';
import { InvitationOffer } from './InvitationOffer';
import { ReviewStep } from './ReviewStep';
import { findMappingError, useRosterDraft, type PreviewOptions } from './use-roster-draft';

function ImportResult({ result }: { result: RosterImportResult }): ReactNode {
  return (
    <FormResultScreen
      title={`${formatCount(result.unitCount, 'unit')} imported`}
      message="You'll find them under Money."
    >
      <InvitationOffer />
      <ImportTotals totals={result} postedDuesCents={result.postedDuesCents} />
      {result.owedCents + result.creditCents > 0 && (
        <Footnote>Wrong balances? Under Money, tap + and then “Undo a bill or import”.</Footnote>
      )}
    </FormResultScreen>
  );
}

type Step =
  | { name: 'columns' }
  | { name: 'decisions'; decisions: RosterDecision[] }
  | { name: 'review' }
  | { name: 'result'; result: RosterImportResult };

function joinDecisionIds(answers: DecisionAnswers, isAccepted: boolean): string {
  const ids = Object.keys(answers).filter((id) => answers[id] === isAccepted);
  return ids.join(',');
}

export function RosterImportScreen(): ReactNode {
  const { documentPicker } = useServices();
  const { draft, request, loadPreview } = useRosterDraft();
  const [step, setStep] = useState<Step>({ name: 'columns' });
  // Kept here, so that a corrected file gets the same choices.
  const [fieldChoices, setFieldChoices] = useState<FieldChoices>({});
  const [answers, setAnswers] = useState<DecisionAnswers>({});

  const pickAction = useAction(async () => {
    const file = await documentPicker.pickDocument('spreadsheet');
    const preview = file && (await loadPreview(file, { asOfDate: draft?.options.asOfDate }));
    if (preview) {
      setStep({ name: 'columns' });
    }
  });

  /** Previews `file` and opens the next step. An answer can raise further questions, which then come first. */
  async function loadNextStep(
    file: PickedDocument,
    options: PreviewOptions,
    currentAnswers = answers,
  ): Promise<void> {
    const preview = await loadPreview(file, {
      ...options,
      acceptedDecisionIds: joinDecisionIds(currentAnswers, true),
      declinedDecisionIds: joinDecisionIds(currentAnswers, false),
    });
    if (preview === null || findMappingError(preview) !== undefined) {
      return;
    }
    const decisions = preview.decisions.filter(({ id }) => currentAnswers[id] === undefined);
    const needsAnswers = decisions.length > 0 && preview.errors.length === 0;
    setAnswers(currentAnswers);
    setStep(needsAnswers ? { name: 'decisions', decisions } : { name: 'review' });
  }

  if (draft === undefined) {
    return <FileStep request={request} onChooseFile={pickAction.run} />;
  }
  const { file, options } = draft;
  const { decisions } = draft.preview;
  const columnsAction = { label: 'Back to columns', onPress: () => setStep({ name: 'columns' }) };
  const decisionsAction = {
    label: 'Back to questions',
    onPress: () => setStep({ name: 'decisions', decisions }),
  };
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
          onContinue={(fields) => void loadNextStep(file, { ...options, columnFields: fields.join(',') })}
        />
      );
    case 'decisions':
      return (
        <DecisionsStep
          key={step.decisions[0]?.id}
          decisions={step.decisions}
          request={request}
          answers={answers}
          onChangeAnswers={setAnswers}
          backAction={columnsAction}
          onContinue={(allAnswers) => void loadNextStep(file, options, allAnswers)}
        />
      );
    case 'review':
      return (
        <ReviewStep
          draft={draft}
          request={request}
          onChangeAsOfDate={(asOfDate) => void loadNextStep(file, { ...options, asOfDate })}
          onChooseFile={pickAction.run}
          backAction={decisions.length > 0 ? decisionsAction : columnsAction}
          onPreviewOutdated={() => void loadNextStep(file, options)}
          onImported={(result) => setStep({ name: 'result', result })}
        />
      );
    case 'result':
      return <ImportResult result={step.result} />;
  }
}
