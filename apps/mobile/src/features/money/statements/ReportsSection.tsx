import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import Scale from 'lucide-react-native/icons/scale';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useMembership } from '../../../session/contexts';
import { Footnote, IconTile, Row, RowGroup, ScrollScreen, Section, TabHeader } from '../../../ui';

const ACCOUNTING_REPORTS = [
  {
    route: 'ClosedMonths',
    title: "Treasurer's reports",
    subtitle: 'One for each closed month',
    icon: FileText,
  },
  {
    route: 'IncomeStatement',
    title: 'Income statement',
    subtitle: 'What came in and what went out',
    icon: ChartColumn,
  },
  { route: 'BalanceSheet', title: 'Balance sheet', subtitle: 'What the association has', icon: Scale },
  { route: 'GeneralLedger', title: 'General ledger', subtitle: 'Every record, by category', icon: BookOpen },
  { route: 'YearEnd', title: 'Year end', subtitle: 'For the tax return and 1099s', icon: CalendarCheck },
] as const;

function AccountingReports(): ReactNode {
  const navigation = useNavigation();
  return (
    <Section title="Association">
      <RowGroup>
        {ACCOUNTING_REPORTS.map(({ route, icon, ...texts }) => (
          <Row
            key={route}
            leading={<IconTile icon={icon} tone="primary" />}
            onPress={() => navigation.navigate(route)}
            {...texts}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function ReportsSection({ sectionControl }: { sectionControl: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const { communityName, hasAccounting } = useMembership();
  return (
    <ScrollScreen>
      <TabHeader caption={communityName} title="Money" />
      {sectionControl}
      {hasAccounting && <AccountingReports />}
      <Section title="Owners">
        <RowGroup>
          <Row
            title="Who owes"
            subtitle="Every balance, and how old it is"
            leading={<IconTile icon={Wallet} tone="primary" />}
            onPress={() => navigation.navigate('Reports', { reportName: 'aging' })}
          />
          <Row
            title="Payments"
            subtitle="What came in, by date and method"
            leading={<IconTile icon={Banknote} tone="primary" />}
            onPress={() => navigation.navigate('Reports', { reportName: 'payments' })}
          />
        </RowGroup>
      </Section>
      {!hasAccounting && (
        <Footnote>
          {
            "For a balance sheet, an income statement and a monthly treasurer's report, set up accounting under Bank."
          }
        </Footnote>
      )}
    </ScrollScreen>
  );
}
