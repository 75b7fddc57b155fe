import { sumCents, type BudgetReport, type LineFilter } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ScreenProps } from '../../../navigation/stack';

type LinesRoute = ScreenProps<'ReportLines'>['route']['params'];

/** Returns a function that opens records of the report's dates. `filter` defaults to the operating fund. */
export function useRecordOpener({
  startDate,
  endDate,
}: BudgetReport): (
  title: string,
  filter: Partial<LineFilter>,
  fields?: Pick<LinesRoute, 'reserveAssessmentCents'>,
) => void {
  const { navigate } = useNavigation();
  return (title, filter, fields) =>
    navigate('ReportLines', {
      title,
      filter: { startDate, endDate, fund: 'operating', ...filter },
      ...fields,
    });
}

export function useContributionOpener(report: BudgetReport): () => void {
  const openRecords = useRecordOpener(report);
  const reserveAssessmentCents = sumCents(report.reserveAssessments.map(({ movedCents }) => movedCents));
  return () =>
    openRecords(
      'Moved to reserves',
      { group: 'transfers', fund: 'reserve', isReserveWithdrawal: false },
      { reserveAssessmentCents },
    );
}
