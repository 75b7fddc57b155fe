import {
  applyCategorySign,
  endpoints,
  formatDate,
  formatDateRange,
  getBudgetTitle,
  getBudgetTotals,
  groupProposedDues,
  joinDetails,
  MONTHS_PER_YEAR,
  proposeDues,
  summarizeShares,
  type Budget,
  type BudgetAdoption,
  type BudgetAmount,
  type BudgetLine,
  type DuesChangeRecord,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { DeleteButton } from '../../../components/actions/DeleteButton';
import { FileRow } from '../../../components/files/FileRow';
import { useEndpointPath, useShareFile } from '../../../components/files/use-remote-file';
import { FigureRow } from '../../../components/reports/FigureRow';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import { ShareWarning } from '../../../components/units/shares';
import type { ScreenProps } from '../../../navigation/stack';
import {
  Badge,
  Button,
  ButtonRow,
  IconTile,
  Row,
  RowGroup,
  Section,
  SkeletonDetail,
  TitleBlock,
} from '../../../ui';
import { BUDGET_STATUS_BADGES, formatSpread } from './budget-text';
import { BudgetTotalRows, ProposedDuesList } from './BudgetFigures';
import { NoBudgetState } from './BudgetList';

function AmountRow({ name, amountCents, months }: BudgetAmount & { name: string }): ReactNode {
  const label = joinDetails([name, months.length < MONTHS_PER_YEAR && formatSpread(months)]);
  return <FigureRow label={label} amountCents={amountCents} />;
}

function LineSection({ title, lines }: { title: string; lines: BudgetLine[] }): ReactNode {
  if (lines.length === 0) {
    return null;
  }
  const sortedLines = [...lines].sort((first, second) => second.amountCents - first.amountCents);
  return (
    <Section title={title}>
      <RowGroup>
        {sortedLines.map((line) => (
          <AmountRow
            key={line.glAccountId}
            name={line.name}
            months={line.months}
            amountCents={applyCategorySign(line)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const DUES_CHANGE_TITLES: Record<DuesChangeRecord['status'], string> = {
  scheduled: 'Its dues start',
  applied: 'Its dues started',
  canceled: 'Its dues were to start',
};

function AdoptionRows({
  adoption: { adoptedOn, authorName, duesChange },
}: {
  adoption: BudgetAdoption;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <Row
        title={`Adopted ${formatDate(adoptedOn, 'medium')}`}
        subtitle={`Recorded by ${authorName}`}
        leading={<IconTile icon={Check} tone="primary" />}
      />
      {duesChange && (
        <Row
          title={`${DUES_CHANGE_TITLES[duesChange.status]} ${formatDate(duesChange.effectiveDate, 'medium')}`}
          subtitle={duesChange.status === 'canceled' ? 'They were canceled' : "See each home's dues"}
          leading={
            <IconTile icon={CalendarClock} tone={duesChange.status === 'canceled' ? 'warning' : 'primary'} />
          }
          onPress={() => navigation.navigate('DuesChange', { duesChangeId: duesChange.id })}
        />
      )}
    </RowGroup>
  );
}

function DraftDuesSection({ budget }: { budget: Budget }): ReactNode {
  const navigation = useNavigation();
  const { units, allocationMethod, billingPeriodMonths } = budget;
  const groups = groupProposedDues(proposeDues({ units, billingPeriodMonths }, budget).units);
  return (
    <Section title="Dues, if you adopt it">
      {allocationMethod === 'share' && (
        <ShareWarning
          shares={summarizeShares(units.map((unit) => unit.assessmentShare))}
          action={{ label: 'Edit', onPress: () => navigation.navigate('Shares') }}
        />
      )}
      <ProposedDuesList groups={groups} billingPeriodMonths={billingPeriodMonths} />
    </Section>
  );
}

function BudgetActions({ budget: { fiscalYear, status } }: { budget: Budget }): ReactNode {
  const { navigate } = useNavigation();
  const title = getBudgetTitle(fiscalYear);
  const url = useEndpointPath(endpoints.downloadBudget, { fiscalYear: String(fiscalYear) });
  const shareAction = useShareFile();
  const deleteBudget = useEndpointMutation(endpoints.deleteBudget);
  return (
    <>
      <RowGroup>
        <FileRow
          icon={Share}
          title="Share as a PDF"
          file={{ url, title, extension: 'pdf' }}
          action={shareAction}
        />
        {status === 'adopted' && (
          <Row
            title="See what owners see"
            leading={<IconTile icon={ChartPie} tone="primary" />}
            onPress={() => navigate('OwnerReports')}
          />
        )}
        {status === 'adopted' && (
          <Row
            title="Undo the adoption"
            titleColor="danger"
            leading={<IconTile icon={Undo2} tone="danger" />}
            onPress={() => navigate('UndoAdoption', { fiscalYear })}
          />
        )}
      </RowGroup>
      {status === 'draft' && (
        <DeleteButton
          label="Delete this draft"
          title={`Delete the draft of the ${title}?`}
          message="A new one starts from the last twelve months."
          successMessage="Draft deleted."
          deleteRecord={() => deleteBudget({ fiscalYear: String(fiscalYear) })}
        />
      )}
    </>
  );
}

function BudgetContent({ budget }: { budget: Budget }): ReactNode {
  const { lines, adoption } = budget;
  return (
    <>
      <TitleBlock
        title={getBudgetTitle(budget.fiscalYear)}
        subtitle={formatDateRange(budget)}
        badge={<Badge {...BUDGET_STATUS_BADGES[budget.status]} />}
      />
      <BudgetTotalRows totals={getBudgetTotals(budget)} />
      {adoption ? <AdoptionRows adoption={adoption} /> : <DraftDuesSection budget={budget} />}
      <LineSection title="Spending" lines={lines.filter(({ type }) => type === 'expense')} />
      <LineSection
        title="Income besides dues"
        lines={lines.filter(({ type, role }) => type === 'income' && role !== 'dues')}
      />
      <BudgetActions budget={budget} />
    </>
  );
}

export function BudgetScreen({ navigation, route }: ScreenProps<'Budget'>): ReactNode {
  const { fiscalYear } = route.params;
  const query = useEndpointQuery(endpoints.getBudget, { fiscalYear: String(fiscalYear) });
  return (
    <QueryScreen
      query={query}
      subject="the budget"
      skeleton={<SkeletonDetail />}
      renderFooter={(budget) =>
        budget.status === 'draft' && (
          <ButtonRow>
            <Button
              label="Edit"
              variant="secondary"
              onPress={() => navigation.navigate('BudgetEditor', { fiscalYear })}
            />
            <Button label="Adopt" onPress={() => navigation.navigate('AdoptBudget', { budget })} />
          </ButtonRow>
        )
      }
    >
      {(budget) =>
        budget.status === 'new' ? (
          <NoBudgetState fiscalYear={fiscalYear} />
        ) : (
          <BudgetContent budget={budget} />
        )
      }
    </QueryScreen>
  );
}
