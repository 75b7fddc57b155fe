import type { FinancialStatement, Fund, ReportRow } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FUND_OPTIONS } from '../../../components/accounting/bank-account-options';
import { FigureRow } from '../../../components/reports/FigureRow';
import { Footnote, RowGroup, Section } from '../../../ui';

export type FundChoice = Fund | 'total';

export const FUND_CHOICES: { value: FundChoice; label: string }[] = [
  { value: 'total', label: 'Both' },
  ...FUND_OPTIONS,
];

interface StatementRowProps {
  row: ReportRow;
  fundChoice: FundChoice;
  isTotal?: boolean;
}

function StatementRow({ row, fundChoice, isTotal }: StatementRowProps): ReactNode {
  const { navigate } = useNavigation();
  const { label: title, lineFilter, ownerBalanceFilter } = row;
  const amountCents = row[`${fundChoice}Cents`];
  const fund = fundChoice === 'total' ? undefined : fundChoice;
  const openLines =
    lineFilter && ((): void => navigate('ReportLines', { title, filter: { ...lineFilter, fund } }));
  const openOwners = ownerBalanceFilter && ((): void => navigate('OwnerBalances', ownerBalanceFilter));
  const onPress = amountCents === 0 ? undefined : (openLines ?? openOwners);
  return (
    <FigureRow label={title} amountCents={amountCents} isTotal={isTotal} onPress={onPress} hasChevronSpace />
  );
}

interface StatementSectionsProps {
  statement: FinancialStatement;
  fundChoice: FundChoice;
}

/** A phone has room for one column of amounts, so `fundChoice` selects it. */
export function StatementSections({ statement, fundChoice }: StatementSectionsProps): ReactNode {
  return (
    <>
      {statement.sections.map(({ title, rows, total }) => (
        <Section key={title} title={title}>
          <RowGroup>
            {rows.map(
              (row, index) =>
                row[`${fundChoice}Cents`] !== 0 && (
                  <StatementRow key={index} row={row} fundChoice={fundChoice} />
                ),
            )}
            <StatementRow row={total} fundChoice={fundChoice} isTotal />
          </RowGroup>
        </Section>
      ))}
      {statement.note !== null && <Footnote>{statement.note}</Footnote>}
    </>
  );
}
