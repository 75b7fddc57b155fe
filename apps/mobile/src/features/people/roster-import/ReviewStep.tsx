import {
  calendarDateField,
  endpoints,
  formatCount,
  formatNames,
  getEarliestAsOfDate,
  PREVIEW_OUTDATED_CODE,
  type CalendarDate,
  type RosterImportResult,
  type RosterPreview,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { ApiError } from '../../../api/errors';
import { useFeedback } from '../../../components/actions/use-feedback';
import { useEndpointUpload } from '../../../components/files/upload-file';
import { DateField } from '../../../components/forms/DateField';
import { FormError } from '../../../components/forms/FormScreen';
import { useDiscardConfirmation } from '../../../components/forms/use-discard-confirmation';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { ShareWarning } from '../../../components/units/shares';
import { useMembership } from '../../../session/contexts';
import { Banner, Screen, type Action } from '../../../ui';
import { ImportTotals } from './ImportTotals';
import { PreviewList } from './PreviewList';
import { StepFooter } from './StepFooter';
import { StepHeader } from './StepHeader';
import { UnbilledDuesSwitch } from './UnbilledDuesSwitch';
import type { PreviewRequest, RosterDraft } from './use-roster-draft';

/** A retry after a lost response also outdates the preview, so this does not claim that nothing was imported. */
const OUTDATED_MESSAGE = 'Your units have changed, or this file is already imported. Check the new totals.';

const reviewSchema = v.object({ asOfDate: calendarDateField });

interface ReviewStepProps {
  draft: RosterDraft;
  request: PreviewRequest;
  onChangeAsOfDate: (asOfDate: CalendarDate) => void;
  onChooseFile: () => void;
  backAction: Action;
  /** Called when the import was refused because the community's records no longer match the preview. */
  onPreviewOutdated: () => void;
  onImported: (result: RosterImportResult) => void;
}

function describePreview({ errors, units, warnings, skippedRows }: RosterPreview): {
  title: string;
  subtitle: string;
} {
  if (errors.length > 0) {
    return {
      title: `${formatCount(errors.length, 'thing')} to fix first`,
      subtitle: 'Nothing was imported. Fix your spreadsheet, then choose it again.',
    };
  }
  if (units.length === 0) {
    return { title: 'Nothing to import', subtitle: 'Every row was skipped.' };
  }
  const notes = [
    ...(warnings.length > 0 ? [`${formatCount(warnings.length, 'thing')} to check`] : []),
    ...(skippedRows.length > 0 ? [formatCount(skippedRows.length, 'skipped row')] : []),
  ];
  return {
    title: 'Ready to import',
    subtitle:
      notes.length > 0 ? `See ${formatNames(notes)} below.` : 'Compare the totals with your spreadsheet.',
  };
}

export function ReviewStep({
  draft: { file, options, preview },
  request,
  onChangeAsOfDate,
  onChooseFile,
  backAction,
  onPreviewOutdated,
  onImported,
}: ReviewStepProps): ReactNode {
  const navigation = useNavigation();
  const { today } = useMembership();
  const { showSuccess, showError } = useFeedback();
  const importRoster = useEndpointUpload(endpoints.importRoster);
  const [shouldPostDues, setShouldPostDues] = useState(true);
  const hasUnbilledDues = preview.unbilledDues.totalCents > 0;

  async function importPreview(): Promise<void> {
    const unbilledDuesAction = hasUnbilledDues && shouldPostDues ? 'post' : 'skip';
    const { previewHash } = preview;
    const result = await importRoster({ ...options, unbilledDuesAction, previewHash }, { fileUri: file.uri });
    if (navigation.isFocused()) {
      onImported(result);
    } else {
      showSuccess(`${formatCount(result.unitCount, 'unit')} imported.`);
    }
  }

  function handleOutdatedPreview(error: unknown): void {
    if (!(error instanceof ApiError && error.code === PREVIEW_OUTDATED_CODE)) {
      throw error;
    }
    showError(new ApiError(error.status, { code: error.code, message: OUTDATED_MESSAGE }));
    onPreviewOutdated();
  }

  const form = useSubmitForm({
    schema: reviewSchema,
    defaultValues: { asOfDate: options.asOfDate },
    onSubmit: () => importPreview().catch(handleOutdatedPreview),
  });
  const { isSubmitting } = useFormState({ control: form.control });
  // Closing the screen does not stop an import that has started, so there is nothing to discard by then.
  useDiscardConfirmation(!isSubmitting);
  const asOfDate = useWatch({ control: form.control, name: 'asOfDate' });
  const isPreviewStale = asOfDate !== options.asOfDate;
  const refreshStalePreview = useEffectEvent(() => isPreviewStale && onChangeAsOfDate(asOfDate));
  useEffect(() => void refreshStalePreview(), [asOfDate]);
  const isImportable = preview.errors.length === 0 && preview.units.length > 0;

  function getPrimaryAction(): Action {
    if (!isImportable) {
      return { label: 'Choose the file again', onPress: onChooseFile };
    }
    if (isPreviewStale) {
      return { label: 'Update totals', onPress: () => onChangeAsOfDate(asOfDate) };
    }
    return { label: `Import ${formatCount(preview.units.length, 'unit')}`, onPress: form.submit };
  }

  const footer = (
    <>
      <FormError form={form} />
      <StepFooter request={request} isLoading={isSubmitting} {...getPrimaryAction()} />
    </>
  );
  return (
    <Screen footer={footer}>
      <PreviewList preview={preview}>
        <StepHeader
          stepNumber={3}
          backAction={isSubmitting ? undefined : backAction}
          {...describePreview(preview)}
        />
        {isImportable && (
          <>
            {preview.totals.duesCents === 0 && (
              <Banner
                tone="warning"
                title="No dues in this file"
                message="Pick the dues column, or set dues after the import."
              />
            )}
            {preview.shares && <ShareWarning shares={preview.shares} />}
            <ImportTotals totals={preview.totals} />
            <DateField
              control={form.control}
              name="asOfDate"
              label="Balances as of"
              hint="The last day that your spreadsheet includes."
              minimumDate={getEarliestAsOfDate(today)}
              maximumDate={today}
            />
            {hasUnbilledDues && (
              <UnbilledDuesSwitch
                unbilledDues={preview.unbilledDues}
                value={shouldPostDues}
                onChange={setShouldPostDues}
              />
            )}
          </>
        )}
      </PreviewList>
    </Screen>
  );
}
