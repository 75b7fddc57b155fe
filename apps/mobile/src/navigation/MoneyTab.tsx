import { useState, type ReactNode } from 'react';
import { useChangeCount } from '../components/screens/use-change-count';
import { BankMenu, BankSection } from '../features/money/bank-accounts/BankSection';
import { BudgetSection } from '../features/money/budgets/BudgetSection';
import { ReportsSection } from '../features/money/statements/ReportsSection';
import { UnitsSection } from '../features/people/units/UnitsSection';
import { SegmentedControl } from '../ui';
import type { MoneySection, TabRoutes, TabScreenProps } from './stack';

const SECTION_OPTIONS: { value: MoneySection; label: string }[] = [
  { value: 'dues', label: 'Dues' },
  { value: 'bank', label: 'Bank' },
  { value: 'budget', label: 'Budget' },
  { value: 'reports', label: 'Reports' },
];

function MoneySections({
  section: initialSection = 'dues',
  filter,
}: NonNullable<TabRoutes['MoneyTab']>): ReactNode {
  const [section, setSection] = useState(initialSection);
  const sectionControl = <SegmentedControl options={SECTION_OPTIONS} value={section} onChange={setSection} />;
  switch (section) {
    case 'dues':
      return <UnitsSection sectionControl={sectionControl} initialFilter={filter} />;
    case 'bank':
      return <BankSection sectionControl={sectionControl} />;
    case 'budget':
      return <BudgetSection sectionControl={sectionControl} createMenu={<BankMenu />} />;
    case 'reports':
      return <ReportsSection sectionControl={sectionControl} />;
  }
}

/** Each link to this tab passes new `params`. The `key` then discards the earlier section, search and scroll offset. */
export function MoneyTab({ route: { params } }: TabScreenProps<'MoneyTab'>): ReactNode {
  const linkCount = useChangeCount(params);
  return <MoneySections key={linkCount} {...params} />;
}
