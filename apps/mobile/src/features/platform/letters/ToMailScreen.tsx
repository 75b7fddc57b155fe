import { endpoints, formatCount, formatNumber, type LetterToMail } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import { difference, union, uniq } from 'es-toolkit';
import Clock from 'lucide-react-native/icons/clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Mailbox from 'lucide-react-native/icons/mailbox';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactNode } from 'react';
import { toSinglePageQuery, useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { OfflineNote } from '../../../components/actions/OnlineButton';
import { useAction } from '../../../components/actions/use-action';
import { DuplexSwitchRow } from '../../../components/files/DuplexSwitchRow';
import { useEndpointPath, useFileCall } from '../../../components/files/use-remote-file';
import { useToggledIds } from '../../../components/forms/toggled-ids';
import { ListScreen } from '../../../components/screens/ListScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useIsOnline } from '../../../services';
import {
  Button,
  ButtonRow,
  Card,
  EmptyState,
  Footnote,
  HeaderButton,
  HeaderRight,
  HStack,
  IconTile,
  Row,
  RowGroup,
  SkeletonRows,
  Text,
  VStack,
} from '../../../ui';
import { CancelMailingRow } from './LetterBoardSections';
import { buildToMailItems, listDefaultSelection } from './to-mail-items';
import { ToMailRow } from './ToMailRow';

function ToMailSummary({ letters, totalCount }: { letters: LetterToMail[]; totalCount: number }): ReactNode {
  const homeCount = uniq(letters.map(({ ownershipId }) => ownershipId)).length;
  const laterCount = totalCount - letters.length;
  return (
    <Card>
      <HStack gap="md">
        <IconTile icon={Mailbox} tone="warning" />
        <VStack flex={1}>
          <Text role="heading" variant="title">
            {`${formatCount(letters.length, 'letter')}, ${formatCount(homeCount, 'home')}`}
          </Text>
          <Text variant="caption" color="textMuted">
            Use #10 window envelopes.
            {laterCount > 0 && ` ${formatNumber(laterCount)} more will show once these are mailed.`}
          </Text>
        </VStack>
      </HStack>
    </Card>
  );
}

function ToMailFooter({ letters, isDuplex }: { letters: LetterToMail[]; isDuplex: boolean }): ReactNode {
  const navigation = useNavigation();
  const isDisabled = !useIsOnline() || letters.length === 0;
  const shareFile = useFileCall('shareFile');
  const markLettersPrinted = useEndpointMutation(endpoints.markLettersPrinted);
  const numbers = letters.map(({ number }) => number).join(',');
  const url = useEndpointPath(endpoints.downloadLettersToMail, { numbers, isOneSided: !isDuplex });
  const printAction = useAction(async () => {
    if (await shareFile({ url, title: 'Letters to mail', extension: 'pdf' })) {
      await markLettersPrinted({ letterIds: letters.map(({ id }) => id) });
    }
  });
  const isPrinted = letters.every((letter) => letter.isPrinted);
  return (
    <>
      <OfflineNote>Connect to the internet to do this.</OfflineNote>
      {letters.length === 0 && <Footnote align="center">Select at least one letter.</Footnote>}
      <ButtonRow>
        <Button
          label="Mark mailed"
          variant={isPrinted ? 'primary' : 'secondary'}
          isDisabled={isDisabled}
          onPress={() => navigation.navigate('RecordMailing', { letters })}
        />
        <Button
          label={letters.length > 0 ? `Print ${letters.length}` : 'Print'}
          icon={Printer}
          variant={isPrinted ? 'secondary' : 'primary'}
          isDisabled={isDisabled}
          isLoading={printAction.isRunning}
          onPress={printAction.run}
        />
      </ButtonRow>
    </>
  );
}

export function ToMailScreen({ navigation }: ScreenProps<'ToMail'>): ReactNode {
  const query = useEndpointQuery(endpoints.listLettersToMail, {});
  const { letters = [], totalCount = 0 } = query.data ?? {};
  const [expandedGroupIds, toggleGroup] = useToggledIds();
  const [chosenIds, setChosenIds] = useState<string[]>();
  const [isDuplex, setIsDuplex] = useState(true);
  const selectedLetters = chosenIds
    ? letters.filter(({ id }) => chosenIds.includes(id))
    : listDefaultSelection(letters);
  const selectedIds = selectedLetters.map(({ id }) => id);
  const rowProps = {
    selectedIds: new Set(selectedIds),
    onSelectionChange: (letterIds: string[], isSelected: boolean) =>
      setChosenIds(isSelected ? union(selectedIds, letterIds) : difference(selectedIds, letterIds)),
    onToggleGroup: toggleGroup,
  };
  const hasLetters = letters.length > 0;

  const options = (
    <VStack gap="md">
      <Footnote icon={Clock}>
        {"Mail these soon: an owner's time to answer may not start until you do."}
      </Footnote>
      <RowGroup>
        <DuplexSwitchRow isDuplex={isDuplex} onChange={setIsDuplex} />
        {selectedIds.length < letters.length && (
          <Row
            leading={<IconTile icon={ListChecks} />}
            title="Select all"
            trailing={null}
            onPress={() => setChosenIds(letters.map(({ id }) => id))}
          />
        )}
        {selectedIds.length > 0 && (
          <CancelMailingRow title="Don't mail selected letters" letterIds={selectedIds} />
        )}
      </RowGroup>
    </VStack>
  );
  return (
    <>
      <HeaderRight>
        <HeaderButton label="Mailed" onPress={() => navigation.navigate('Mailings')} />
      </HeaderRight>
      <ListScreen
        query={toSinglePageQuery(query, buildToMailItems(letters, expandedGroupIds))}
        subject="the letters to mail"
        skeleton={
          <>
            <SkeletonRows rowCount={1} />
            <SkeletonRows rowCount={4} />
          </>
        }
        renderSummary={() => hasLetters && <ToMailSummary letters={letters} totalCount={totalCount} />}
        renderItem={(item) => <ToMailRow item={item} {...rowProps} />}
        getSectionTitle={({ letter }) => (letter.isCertified ? 'Certified mail' : 'Regular mail')}
        listFooter={hasLetters && options}
        emptyState={
          <EmptyState
            icon={MailCheck}
            title="Nothing to mail."
            message="Letters that need paper wait here, ready to print."
            action={{ label: 'See all letters', onPress: () => navigation.navigate('SentLetters', {}) }}
          />
        }
        footer={hasLetters && <ToMailFooter letters={selectedLetters} isDuplex={isDuplex} />}
      />
    </>
  );
}
