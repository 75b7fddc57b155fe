import type { BankRecordType, JournalRecordType } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Banknote from 'lucide-react-native/icons/banknote';
import BookOpen from 'lucide-react-native/icons/book-open';
import Coins from 'lucide-react-native/icons/coins';
import CreditCard from 'lucide-react-native/icons/credit-card';
import House from 'lucide-react-native/icons/house';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { IconGlyph } from '../../ui';

export const BANK_RECORD_NOUNS: Record<BankRecordType, string> = {
  expense: 'expense',
  other_income: 'income',
  deposit: 'deposit',
  bank_transfer: 'transfer',
};

export const JOURNAL_RECORD_ICONS: Record<JournalRecordType, IconGlyph> = {
  accounting_setup: BookOpen,
  opening_receivable: BookOpen,
  ledger_entry: House,
  expense: ReceiptText,
  other_income: Coins,
  deposit: Banknote,
  bank_transfer: ArrowRightLeft,
  processor_transaction: CreditCard,
  opening_processor_balance: CreditCard,
};

interface JournalRecordKey {
  recordType: JournalRecordType;
  recordId: string;
  /** Needed for an `opening_receivable`, which opens its owner's ledger. */
  unitId?: string | null;
}

/** Returns a function that opens the record behind a journal line. */
export function useOpenJournalRecord(): (record: JournalRecordKey) => void {
  const { navigate } = useNavigation();
  return ({ recordType, recordId, unitId }) => {
    const openers: Record<JournalRecordType, () => void> = {
      accounting_setup: () => navigate('StartingBalances'),
      opening_receivable: () =>
        unitId ? navigate('Ledger', { unitId, ownershipId: recordId }) : navigate('StartingBalances'),
      ledger_entry: () => navigate('LedgerEntry', { entryId: recordId }),
      expense: () => navigate('Expense', { expenseId: recordId }),
      other_income: () => navigate('OtherIncome', { otherIncomeId: recordId }),
      deposit: () => navigate('Deposit', { depositId: recordId }),
      bank_transfer: () => navigate('BankTransfer', { bankTransferId: recordId }),
      processor_transaction: () => navigate('ProcessorTransaction', { processorTransactionId: recordId }),
      opening_processor_balance: () => navigate('ProcessorActivity'),
    };
    openers[recordType]();
  };
}
