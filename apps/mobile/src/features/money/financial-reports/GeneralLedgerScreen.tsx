import {
  endpoints,
  formatCents,
  FUND_LABELS,
  getReportFileTitle,
  type GeneralLedgerAccount,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { FileRow } from '../../../components/files/FileRow';
import { useEndpointPath, useShareFile } from '../../../components/files/use-remote-file';
import { PeriodPicker } from '../../../components/reports/PeriodPicker';
import { ReportFileButtons } from '../../../components/reports/ReportFileButtons';
import { usePeriod } from '../../../components/reports/use-period';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import { useMembership } from '../../../session/contexts';
import { EmptyState, Row, RowGroup, RowValue, Section, SkeletonRows } from '../../../ui';

const SECTION_TITLES: Record<GeneralLedgerAccount['type'], string> = {
  asset: 'Balances',
  income: 'Income',
  expense: 'Expenses',
  transfer: 'Moved between funds',
  equity: 'Carried over',
};

/** Nearly every category is in the operating fund, so only the other fund is named for one. */
function describeGlAccount({ type, fund, openingCents }: GeneralLedgerAccount): string | undefined {
  if (type === 'asset') {
    return `Started at ${formatCents(openingCents)}`;
  }
  const isCategory = type === 'income' || type === 'expense';
  return isCategory && fund === 'operating' ? undefined : `${FUND_LABELS[fund]} fund`;
}

function GlAccountRow({ glAccount }: { glAccount: GeneralLedgerAccount }): ReactNode {
  const { navigate } = useNavigation();
  const { name, openingCents, closingCents, lineFilter } = glAccount;
  return (
    <Row
      title={name}
      subtitle={describeGlAccount(glAccount)}
      trailing={<RowValue value={formatCents(closingCents)} />}
      onPress={() => navigate('ReportLines', { title: name, filter: lineFilter, openingCents })}
    />
  );
}

function JournalRow(): ReactNode {
  const { today } = useMembership();
  const file = {
    url: useEndpointPath(endpoints.downloadJournal, {}),
    title: `Journal ${today}`,
    extension: 'journal',
  };
  return (
    <Section title="For your accountant">
      <RowGroup>
        <FileRow
          icon={Share}
          title="Share the whole journal"
          subtitle="Every entry, as a text file"
          file={file}
          action={useShareFile()}
        />
      </RowGroup>
    </Section>
  );
}

export function GeneralLedgerScreen(): ReactNode {
  const period = usePeriod('this_year', useMembership().fiscalYearStartMonth);
  const query = useEndpointQuery(endpoints.getGeneralLedger, period.range);
  const pdfUrl = useEndpointPath(endpoints.downloadGeneralLedgerPdf, period.range);
  const csvUrl = useEndpointPath(endpoints.downloadGeneralLedgerCsv, period.range);
  return (
    <QueryScreen
      query={query}
      subject="the general ledger"
      header={
        <PeriodPicker
          period={period}
          names={['this_year', 'last_year', 'this_month', 'last_month', 'custom']}
        />
      }
      skeleton={<SkeletonRows />}
      renderFooter={(ledger) =>
        ledger.glAccounts.length > 0 && (
          <ReportFileButtons
            title={getReportFileTitle('General ledger', ledger)}
            pdfUrl={pdfUrl}
            csvUrl={csvUrl}
          />
        )
      }
    >
      {({ glAccounts }) =>
        glAccounts.length === 0 ? (
          <EmptyState
            icon={BookOpen}
            tone="neutral"
            title="Nothing on these dates."
            message="Choose other dates to see more."
          />
        ) : (
          <>
            {Object.entries(SECTION_TITLES).map(([type, title]) => {
              const rows = glAccounts
                .filter((glAccount) => glAccount.type === type)
                .map((glAccount, index) => <GlAccountRow key={index} glAccount={glAccount} />);
              return (
                rows.length > 0 && (
                  <Section key={type} title={title}>
                    <RowGroup>{rows}</RowGroup>
                  </Section>
                )
              );
            })}
            <JournalRow />
          </>
        )
      }
    </QueryScreen>
  );
}
