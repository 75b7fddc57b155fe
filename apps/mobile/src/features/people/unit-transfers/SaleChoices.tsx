import {
  formatCents,
  formatPaymentMethod,
  formatRecentDate,
  joinDetails,
  type CalendarDate,
  type SaleItem,
  type SalePreview,
  type SaleSelection,
} from '@hoa/contract';
import type { ReactNode } from 'react';
import { toggleId } from '../../../components/forms/toggled-ids';
import { useMembership } from '../../../session/contexts';
import { Footnote, RowGroup, RowValue, Section, SelectionRow } from '../../../ui';

interface Question {
  name: keyof SaleSelection;
  title: string;
  note: string;
  items: (SaleItem & { subtitle?: string; amountCents?: number })[];
}

function listQuestions(preview: SalePreview, today: CalendarDate): Question[] {
  return [
    {
      name: 'paymentIds',
      title: 'Which payments did the buyer make?',
      note: 'These came in after closing. The others stay with the seller.',
      items: preview.payments.map((payment) => ({
        ...payment,
        title: formatPaymentMethod(payment.paymentMethod ?? 'other', payment.paymentDetail),
        subtitle: joinDetails([`Received ${formatRecentDate(payment.postedOn, today)}`, payment.memo]),
      })),
    },
    {
      name: 'chargeIds',
      title: 'Which charges go to the buyer?',
      note: 'These are due after closing. Older debts stay with the seller.',
      items: preview.charges.map((charge) => ({
        ...charge,
        subtitle: `Due ${formatRecentDate(charge.dueDate, today)}`,
      })),
    },
    {
      name: 'tenantIds',
      title: 'Which tenants are staying?',
      note: 'The others lose this home in the app.',
      items: preview.tenants,
    },
    {
      name: 'requestIds',
      title: 'Open these requests for the buyer?',
      note: "The buyer sees the title and place, but not the seller's name, messages or photos.",
      items: preview.requests,
    },
    {
      name: 'violationIds',
      title: 'Open these violations for the buyer?',
      note: 'Each one closes for the seller and starts over as a draft.',
      items: preview.violations,
    },
  ];
}

interface QuestionSectionProps {
  question: Question;
  /** Undefined until the user changes the server's proposal. */
  chosenIds: string[] | undefined;
  onChange: (ids: string[]) => void;
}

function QuestionSection({
  question: { title, note, items },
  chosenIds,
  onChange,
}: QuestionSectionProps): ReactNode {
  const selectedIds = chosenIds ?? listSelectedIds(items);
  return (
    <Section title={title}>
      <RowGroup>
        {items.map(({ id, title: itemTitle, subtitle, amountCents }) => (
          <SelectionRow
            key={id}
            role="checkbox"
            title={itemTitle}
            subtitle={subtitle}
            trailing={amountCents !== undefined && <RowValue value={formatCents(amountCents)} />}
            isSelected={selectedIds.includes(id)}
            onPress={() => onChange(toggleId(selectedIds, id))}
          />
        ))}
      </RowGroup>
      <Footnote>{note}</Footnote>
    </Section>
  );
}

function listSelectedIds(items: SaleItem[]): string[] {
  return items.filter((item) => item.isSelected).map((item) => item.id);
}

/** Returns exactly what `preview` shows as going to the buyer. */
export function getPreviewedSelection(preview: SalePreview): SaleSelection {
  return {
    paymentIds: listSelectedIds(preview.payments),
    chargeIds: listSelectedIds(preview.charges),
    tenantIds: listSelectedIds(preview.tenants),
    requestIds: listSelectedIds(preview.requests),
    violationIds: listSelectedIds(preview.violations),
  };
}

interface SaleChoicesProps {
  preview: SalePreview;
  selection: SaleSelection;
  onSelect: (selection: SaleSelection) => void;
}

/** Asks only about the kinds of record that the seller has. */
export function SaleChoices({ preview, selection, onSelect }: SaleChoicesProps): ReactNode {
  const { today } = useMembership();
  return listQuestions(preview, today)
    .filter((question) => question.items.length > 0)
    .map((question) => (
      <QuestionSection
        key={question.name}
        question={question}
        chosenIds={selection[question.name]}
        onChange={(ids) => onSelect({ ...selection, [question.name]: ids })}
      />
    ));
}
