import { formatCents, type OnlinePaymentMethod } from '@hoa/contract';
import Lock from 'lucide-react-native/icons/lock';
import CloseIcon from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import type { PaymentSheetRequest } from '../../src/interfaces/payment-sheet';
import {
  Badge,
  Button,
  createThemedStyles,
  Footnote,
  HStack,
  IconButton,
  radii,
  RowGroup,
  SegmentedControl,
  SelectionRow,
  spacing,
  TitleBlock,
} from '../../src/ui';

const METHOD_OPTIONS: { value: OnlinePaymentMethod; label: string }[] = [
  { value: 'card', label: 'Card' },
  { value: 'bank', label: 'Bank account' },
];

const TEST_METHODS = {
  card: [
    { testNumber: '4242 4242 4242 4242', outcome: 'Approved' },
    { testNumber: '4000 0000 0000 0002', outcome: 'Declined' },
    { testNumber: '4000 0000 0000 0341', outcome: 'Saves for autopay, then declines' },
    { testNumber: '4000 0000 0000 0069', outcome: 'Saves for autopay, then expires' },
  ],
  bank: [
    { testNumber: '0001 2345 6789', outcome: 'Clears after 4 days' },
    { testNumber: '0002 2222 2227', outcome: 'Fails after 4 days' },
    { testNumber: '0005 5555 5559', outcome: 'Clears, then is returned' },
    { testNumber: '0007 7777 7771', outcome: "Exceeds the association's limit" },
  ],
} as const;

interface TestMethodSheetProps {
  request: PaymentSheetRequest;
  onSubmit: (testNumber: string) => void;
  onCancel: () => void;
}

export function TestMethodSheet({ request, onSubmit, onCancel }: TestMethodSheetProps): ReactNode {
  const styles = useStyles();
  const [method, setMethod] = useState<OnlinePaymentMethod>('card');
  const [selectedNumber, setSelectedNumber] = useState<string>(TEST_METHODS.card[0].testNumber);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const { intent, merchantName } = request;

  function selectMethod(newMethod: OnlinePaymentMethod): void {
    setMethod(newMethod);
    setSelectedNumber(TEST_METHODS[newMethod][0].testNumber);
  }

  function submitSheet(): void {
    setIsSubmitting(true);
    onSubmit(selectedNumber);
  }

  return (
    <View style={styles.scrim}>
      <ScrollView bounces={false} style={styles.sheet} contentContainerStyle={styles.content}>
        <HStack justify="space-between">
          <Badge label="Test mode" tone="warning" />
          <IconButton icon={CloseIcon} label="Close" variant="muted" onPress={onCancel} />
        </HStack>
        <TitleBlock title="Choose a test number" subtitle={merchantName} />
        <SegmentedControl options={METHOD_OPTIONS} value={method} onChange={selectMethod} />
        <RowGroup>
          {TEST_METHODS[method].map(({ testNumber, outcome }) => (
            <SelectionRow
              key={testNumber}
              role="radio"
              title={testNumber}
              subtitle={outcome}
              isSelected={testNumber === selectedNumber}
              onPress={() => setSelectedNumber(testNumber)}
            />
          ))}
        </RowGroup>
        <Button
          label={
            intent.type === 'payment' ? `Confirm ${formatCents(intent.amountCents)}` : 'Save for autopay'
          }
          icon={Lock}
          isLoading={isSubmitting}
          onPress={submitSheet}
        />
        <Footnote align="center">No real money moves.</Footnote>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexGrow: 0,
    maxHeight: '90%',
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.background,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: (initialWindowMetrics?.insets.bottom ?? 0) + spacing.lg,
  },
}));
