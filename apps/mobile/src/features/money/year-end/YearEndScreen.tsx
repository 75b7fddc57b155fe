import {
  endpoints,
  FORM_1120H,
  formatCents,
  formatCentsCompact,
  formatDateRange,
  formatPercentage,
  getYearEndTitle,
  TAX_CLASSES,
  type Form1099Vendor,
  type TaxCategory,
  type TaxClass,
  type TaxTest,
  type YearEndReport,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { TAX_CLASS_TEXTS } from '../../../components/accounting/category-text';
import { OnlineButton } from '../../../components/actions/OnlineButton';
import { useEndpointPath, useShareFile } from '../../../components/files/use-remote-file';
import { FigureRow } from '../../../components/reports/FigureRow';
import { ReportSkeleton } from '../../../components/reports/ReportSkeleton';
import { ReportTotal } from '../../../components/reports/ReportTotal';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import { useLastDefined } from '../../../components/screens/use-last-defined';
import {
  Badge,
  Banner,
  Card,
  FilterChips,
  Footnote,
  IconTile,
  Row,
  RowGroup,
  RowValue,
  Section,
  Text,
} from '../../../ui';

const STATUS_TEXTS: Record<YearEndReport['status'], { title: string; message: string } | null> = {
  in_progress: { title: "This year hasn't ended.", message: 'These are the figures so far.' },
  open: { title: "Some of this year's months aren't closed.", message: 'Close them before you file.' },
  closed: null,
};

interface TaxTestRowProps {
  title: string;
  test: TaxTest;
  minBasisPoints: number;
}

function TaxTestRow({ title, test: { basisPoints, isMet }, minBasisPoints }: TaxTestRowProps): ReactNode {
  if (basisPoints === null) {
    return <Row title={title} subtitle="Nothing to test" />;
  }
  return (
    <Row
      title={title}
      subtitle={`${formatPercentage(basisPoints)} · needs ${formatPercentage(minBasisPoints)}`}
      trailing={isMet ? <Badge label="Met" tone="primary" /> : <Badge label="Not met" tone="danger" />}
    />
  );
}

function TaxSummary({ report }: { report: YearEndReport }): ReactNode {
  const { incomeTest, spendingTest, taxCents } = report.form1120H;
  return (
    <>
      {!(incomeTest.isMet && spendingTest.isMet) && (
        <Banner
          tone="danger"
          title="Form 1120-H may not apply this year."
          message="Check how each category counts, then ask your preparer."
        />
      )}
      <RowGroup>
        <Card>
          <ReportTotal
            label="Estimated tax, Form 1120-H"
            amountCents={taxCents}
            caption={formatDateRange(report)}
          />
        </Card>
        <TaxTestRow
          title="Income that isn't taxed"
          test={incomeTest}
          minBasisPoints={FORM_1120H.minExemptIncomeBasisPoints}
        />
        <TaxTestRow
          title="Spent on the property"
          test={spendingTest}
          minBasisPoints={FORM_1120H.minPropertySpendingBasisPoints}
        />
      </RowGroup>
    </>
  );
}

function VendorRow({ vendor }: { vendor: Form1099Vendor }): ReactNode {
  const navigation = useNavigation();
  const neededText = vendor.businessType === 'unknown' ? 'May need a 1099' : 'Needs a 1099';
  return (
    <Row
      title={vendor.name}
      subtitle={vendor.needs1099 ? neededText : 'Paid too little for a 1099'}
      trailing={<RowValue value={formatCents(vendor.paidCents)} />}
      onPress={() => navigation.navigate('Vendor', { vendorId: vendor.id })}
    >
      {!vendor.hasW9 && (
        <Text variant="caption" weight="semibold" color="warning">
          No W-9 on file
        </Text>
      )}
    </Row>
  );
}

function VendorSection({
  form1099: { calendarYear, thresholdCents, isProvisional, vendors },
}: Pick<YearEndReport, 'form1099'>): ReactNode {
  return (
    <Section title={`1099s for ${calendarYear}`}>
      <RowGroup>
        {vendors.length === 0 && (
          <Row title="No vendor needs one" leading={<IconTile icon={Check} tone="primary" />} />
        )}
        {vendors.map((vendor) => (
          <VendorRow key={vendor.id} vendor={vendor} />
        ))}
      </RowGroup>
      <Footnote>
        {`Due January 31, ${calendarYear + 1}, for ${formatCentsCompact(thresholdCents)} or more of work that wasn't paid by card.`}
        {isProvisional && ' That amount is provisional: it follows inflation.'}
        {vendors.length > 0 &&
          ' Most insurers and utilities are corporations, which need none. Edit a vendor to say so.'}
      </Footnote>
    </Section>
  );
}

function TaxCalculation({ form1120H }: Pick<YearEndReport, 'form1120H'>): ReactNode {
  return (
    <Section title="How the tax adds up">
      <RowGroup>
        <FigureRow label="Taxed income" amountCents={form1120H.otherIncomeCents} />
        <FigureRow label="Spent to earn it" amountCents={-form1120H.connectedExpenseCents} />
        <FigureRow label="Fixed deduction" amountCents={-FORM_1120H.specificDeductionCents} />
        <FigureRow
          label={`${formatPercentage(FORM_1120H.taxRateBasisPoints)} of ${formatCents(form1120H.taxableIncomeCents)}`}
          amountCents={form1120H.taxCents}
          isTotal
        />
      </RowGroup>
      <Footnote>
        This is a worksheet for your preparer, not a return. Tap a category below to change how it counts.
      </Footnote>
    </Section>
  );
}

function TaxClassSection({
  taxClass,
  categories,
}: {
  taxClass: TaxClass;
  categories: TaxCategory[];
}): ReactNode {
  const navigation = useNavigation();
  const classCategories = categories.filter((category) => category.taxClass === taxClass);
  if (classCategories.length === 0) {
    return null;
  }
  return (
    <Section title={TAX_CLASS_TEXTS[taxClass].title}>
      <RowGroup>
        {classCategories.map(({ amountCents, ...category }) => (
          <FigureRow
            key={category.id}
            label={category.name}
            amountCents={amountCents}
            onPress={() => navigation.navigate('CategoryEditor', { category })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function ShareReportButton({ fiscalYear }: { fiscalYear: number }): ReactNode {
  const url = useEndpointPath(endpoints.downloadYearEndReport, { fiscalYear });
  const shareAction = useShareFile();
  return (
    <OnlineButton
      label="Share the PDF"
      icon={Share}
      offlineReason="Connect to the internet to share."
      isLoading={shareAction.isRunning}
      onPress={() => shareAction.run({ url, title: getYearEndTitle(fiscalYear), extension: 'pdf' })}
    />
  );
}

function YearEndContent({ report }: { report: YearEndReport }): ReactNode {
  const navigation = useNavigation();
  const statusText = STATUS_TEXTS[report.status];
  return (
    <>
      {statusText && <Banner tone="info" {...statusText} />}
      {report.hasMissingMonths && (
        <Banner
          tone="warning"
          title="Your books don't cover the whole year."
          action={
            report.status === 'closed'
              ? undefined
              : { label: 'Add totals', onPress: () => navigation.navigate('PriorTotals') }
          }
        />
      )}
      <TaxSummary report={report} />
      <VendorSection form1099={report.form1099} />
      <TaxCalculation form1120H={report.form1120H} />
      {TAX_CLASSES.map((taxClass) => (
        <TaxClassSection key={taxClass} taxClass={taxClass} categories={report.categories} />
      ))}
    </>
  );
}

export function YearEndScreen(): ReactNode {
  const [fiscalYear, setFiscalYear] = useState<string>();
  const query = useEndpointQuery(endpoints.getYearEndReport, { fiscalYear });
  const lastReport = useLastDefined(query.data);
  const header = lastReport && lastReport.fiscalYears.length > 1 && (
    <FilterChips
      options={lastReport.fiscalYears.map(String).map((year) => ({ value: year, label: year }))}
      value={fiscalYear ?? String(lastReport.fiscalYear)}
      onChange={setFiscalYear}
    />
  );
  return (
    <QueryScreen
      query={query}
      subject="the year-end report"
      header={header}
      skeleton={<ReportSkeleton />}
      renderFooter={(report) => <ShareReportButton fiscalYear={report.fiscalYear} />}
    >
      {(report) => <YearEndContent report={report} />}
    </QueryScreen>
  );
}
