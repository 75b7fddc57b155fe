import {
  endpoints,
  formatCents,
  formatCount,
  formatNames,
  formatNumber,
  formatRecentDate,
  joinDetails,
  sumCents,
  type BankImportPreview,
  type BankPreviewLine,
} from '@hoa/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useMemo, type ReactNode } from 'react';
import { getBankLineRowProps } from '../../../components/accounting/bank-rows';
import { OnlineButton } from '../../../components/actions/OnlineButton';
import { useConfirmedAction, type AsyncAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';
import { useEndpointUpload } from '../../../components/files/upload-file';
import { useToggledIds } from '../../../components/forms/toggled-ids';
import { CellList } from '../../../components/screens/CellList';
import { buildListCells, ListCellView } from '../../../components/screens/ListCell';
import { useMembership } from '../../../session/contexts';
import {
  Banner,
  DetailRow,
  Footnote,
  IconTile,
  Row,
  RowGroup,
  Screen,
  SelectionRow,
  TextButton,
} from '../../../ui';
import { joinColumnFields, type ImportSteps, type PreviewStep } from './use-import-steps';

const SECTION_TITLES = { duplicate: 'Already imported', before_start: 'Before your books start' };

/** `index` is the line's position in the preview, which the import takes to add a duplicate anyway. */
type IndexedLine = BankPreviewLine & { index: string };

interface ImportPreviewProps {
  bankAccountId: string;
  step: PreviewStep;
  steps: ImportSteps;
}

function describeSkippedLines({ transactions, pendingCount }: BankImportPreview): string | undefined {
  const countLines = (reason: BankPreviewLine['skipReason']): number =>
    transactions.filter(({ skipReason }) => skipReason === reason).length;
  const counts = {
    'already imported': countLines('duplicate'),
    'from before your books start': countLines('before_start'),
    'still pending': pendingCount,
  };
  const parts = Object.entries(counts).flatMap(([label, count]) =>
    count > 0 ? `${formatNumber(count)} ${label}` : [],
  );
  const advice = countLines('duplicate') > 0 ? ' To add a repeated line anyway, tick it below.' : '';
  return parts.length > 0 ? `We'll skip ${formatNames(parts)}.${advice}` : undefined;
}

function FileSummary({
  step: { file, columns, preview },
  steps,
}: Omit<ImportPreviewProps, 'bankAccountId'>): ReactNode {
  const { today } = useMembership();
  const { transactions, accountWarning } = preview;
  const amounts = transactions.map((line) => line.amountCents);
  const dates = new Set(
    [...transactions.slice(0, 1), ...transactions.slice(-1)].map(({ postedOn }) =>
      formatRecentDate(postedOn, today),
    ),
  );
  const skippedText = describeSkippedLines(preview);
  return (
    <>
      {accountWarning !== null && <Banner tone="warning" title={accountWarning} />}
      <RowGroup>
        <Row
          leading={<IconTile icon={FileSpreadsheet} tone="primary" />}
          title={file.name}
          subtitle={joinDetails([formatCount(transactions.length, 'line'), [...dates].join(' to ')])}
          trailing={<TextButton label="Change" onPress={steps.chooseFile} />}
        />
        <DetailRow label="Money in" value={formatCents(sumCents(amounts.filter((cents) => cents > 0)))} />
        <DetailRow
          label="Money out"
          value={formatCents(Math.abs(sumCents(amounts.filter((cents) => cents < 0))))}
        />
        {preview.hasColumns && (
          <TextButton
            label="Looks wrong? Check the columns"
            onPress={() => steps.openColumns(file, columns)}
          />
        )}
      </RowGroup>
      {skippedText !== undefined && <Footnote>{skippedText}</Footnote>}
    </>
  );
}

function useImportAction({ bankAccountId, step }: ImportPreviewProps, forcedIndexes: string[]): AsyncAction {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const importFile = useEndpointUpload(endpoints.importBankFile);
  const { accountWarning } = step.preview;
  const confirmation =
    accountWarning === null
      ? undefined
      : { title: 'Is this the right account?', message: accountWarning, confirmLabel: 'Import anyway' };
  return useConfirmedAction(confirmation, async () => {
    const { addedCount, matchedCount } = await importFile(
      {
        bankAccountId,
        id: step.id,
        columnFields: joinColumnFields(step.columns),
        forcedIndexes: forcedIndexes.join(',') || undefined,
        isAccountConfirmed: confirmation ? 'true' : 'false',
      },
      { fileUri: step.file.uri },
    );
    showSuccess(`${formatCount(addedCount, 'line')} added, ${formatNumber(matchedCount)} matched.`);
    navigation.dispatch(StackActions.popTo('BankReview', { bankAccountId }));
  });
}

export function ImportPreview(props: ImportPreviewProps): ReactNode {
  const { step, steps } = props;
  const { today } = useMembership();
  const [forcedIndexes, toggleForcedIndex] = useToggledIds();
  const importAction = useImportAction(props, forcedIndexes);
  const { transactions } = step.preview;
  const cells = useMemo(() => {
    const lines = transactions.map((line, index) => ({ ...line, index: String(index) }));
    const sortedLines = [null, 'duplicate', 'before_start'].flatMap((reason) =>
      lines.filter(({ skipReason }) => skipReason === reason),
    );
    return buildListCells(sortedLines, ({ skipReason }) =>
      skipReason === null ? 'New' : SECTION_TITLES[skipReason],
    );
  }, [transactions]);
  const addedCount =
    transactions.filter(({ skipReason }) => skipReason === null).length + forcedIndexes.length;

  function renderLine(line: IndexedLine): ReactNode {
    const rowProps = getBankLineRowProps(line, today);
    if (line.skipReason !== 'duplicate') {
      return <Row titleColor={line.skipReason === null ? 'text' : 'textMuted'} {...rowProps} />;
    }
    return (
      <SelectionRow
        role="checkbox"
        isSelected={forcedIndexes.includes(line.index)}
        onPress={() => toggleForcedIndex(line.index)}
        {...rowProps}
      />
    );
  }

  const footer = (
    <>
      {steps.request.status === 'failed' && <Banner tone="danger" title={steps.request.message} />}
      <OnlineButton
        label={addedCount === 0 ? 'Continue without new lines' : `Import ${formatCount(addedCount, 'line')}`}
        offlineReason="Connect to the internet to import."
        isLoading={importAction.isRunning || steps.request.status === 'loading'}
        onPress={importAction.run}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <CellList
        data={cells}
        extraData={forcedIndexes}
        keyExtractor={(cell) => cell.item.index}
        header={<FileSummary step={step} steps={steps} />}
        renderItem={({ item: cell }) => (
          <ListCellView cell={cell} layout="rows">
            {renderLine(cell.item)}
          </ListCellView>
        )}
      />
    </Screen>
  );
}
