import {
  countDaysBetween,
  formatCount,
  formatDate,
  formatNames,
  formatUnitName,
  joinDetails,
  type CalendarDate,
  type LetterToMail,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMembership } from '../../../session/contexts';
import {
  Badge,
  CheckMark,
  HStack,
  Icon,
  Row,
  spacing,
  Text,
  Touchable,
  useIsLargeText,
  type BadgeProps,
} from '../../../ui';
import type { LetterGroup, ToMailItem } from './to-mail-items';

const URGENT_DAY_COUNT = 3;

function getMailBadge({ mailBy, isPrinted }: LetterToMail, today: CalendarDate): BadgeProps | undefined {
  if (mailBy === null) {
    return isPrinted ? { label: 'Printed' } : undefined;
  }
  const remainingDayCount = countDaysBetween(today, mailBy);
  const dateText = remainingDayCount === 0 ? 'today' : formatDate(mailBy, 'short');
  return {
    label: remainingDayCount < 0 ? `Was due ${dateText}` : `Mail by ${dateText}`,
    tone: remainingDayCount <= URGENT_DAY_COUNT ? 'danger' : 'warning',
  };
}

function MailBadge({ letter }: { letter: LetterToMail }): ReactNode {
  const badge = getMailBadge(letter, useMembership().today);
  return badge && <Badge {...badge} />;
}

function GroupRow({
  group,
  selectedCount,
  onPress,
}: {
  group: LetterGroup;
  selectedCount: number;
  onPress: () => void;
}): ReactNode {
  const { letter, letters, isExpanded } = group;
  const homesText = formatCount(letters.length, 'home');
  const isPartial = selectedCount > 0 && selectedCount < letters.length;
  return (
    <Row
      title={letter.title}
      subtitle={joinDetails([isPartial ? `${selectedCount} of ${homesText}` : homesText, letter.subject])}
      trailing={
        <>
          <MailBadge letter={letter} />
          <Icon glyph={isExpanded ? ChevronUp : ChevronDown} />
        </>
      }
      onPress={onPress}
    />
  );
}

function SingleLetterRow({ letter, isInGroup }: { letter: LetterToMail; isInGroup: boolean }): ReactNode {
  const navigation = useNavigation();
  const unitName = formatUnitName(letter.unitLabel);
  const ownersText = formatNames(letter.ownerNames);
  const openLetter = (): void => navigation.navigate('Letter', { letterId: letter.id });
  if (isInGroup) {
    return <Row title={unitName} subtitle={ownersText} trailing={null} onPress={openLetter} />;
  }
  const subtitle =
    letter.mailingAddress === null ? (
      <Text variant="caption" color="danger">{`${unitName} has no address`}</Text>
    ) : (
      joinDetails([unitName, ownersText])
    );
  return (
    <Row
      title={letter.title}
      subtitle={subtitle}
      trailing={<MailBadge letter={letter} />}
      onPress={openLetter}
    />
  );
}

function AddAddressButton({
  letter: { unitId, unitLabel, ownershipId },
}: {
  letter: LetterToMail;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={`Add an address for ${formatUnitName(unitLabel)}`}
      onPress={() => navigation.navigate('MailingAddress', { unitId, unitLabel, ownershipId })}
      style={styles.addButton}
    >
      <Text variant="caption" weight="semibold" color="primary">
        Add
      </Text>
    </Touchable>
  );
}

interface ToMailRowProps {
  item: ToMailItem;
  selectedIds: Set<string>;
  onSelectionChange: (letterIds: string[], isSelected: boolean) => void;
  onToggleGroup: (groupId: string) => void;
}

/** The check mark selects. The rest of the row opens the letter or the group. */
export function ToMailRow({
  item,
  selectedIds,
  onSelectionChange,
  onToggleGroup,
}: ToMailRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const { letter } = item;
  const letterIds = item.type === 'group' ? item.letters.map(({ id }) => id) : [letter.id];
  const selectedCount = letterIds.filter((id) => selectedIds.has(id)).length;
  const isSelected = selectedCount === letterIds.length;
  const addresseeText =
    item.type === 'group' ? formatCount(letterIds.length, 'home') : formatUnitName(letter.unitLabel);
  return (
    <HStack align="stretch" style={item.type === 'group_member' && styles.indented}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={`${letter.title} to ${addresseeText}`}
        onPress={() => onSelectionChange(letterIds, !isSelected)}
        style={styles.checkbox}
      >
        <CheckMark isChecked={isSelected} />
      </Touchable>
      <View style={isLargeText ? styles.stackedBody : styles.body}>
        <View style={!isLargeText && styles.stackedBody}>
          {item.type === 'group' ? (
            <GroupRow group={item} selectedCount={selectedCount} onPress={() => onToggleGroup(item.id)} />
          ) : (
            <SingleLetterRow letter={letter} isInGroup={item.type === 'group_member'} />
          )}
        </View>
        {letter.mailingAddress === null && <AddAddressButton letter={letter} />}
      </View>
    </HStack>
  );
}

const styles = StyleSheet.create({
  checkbox: { alignItems: 'flex-end' },
  indented: { paddingLeft: spacing.xl },
  body: { flex: 1, flexDirection: 'row' },
  stackedBody: { flex: 1 },
  addButton: { alignItems: 'flex-start', paddingHorizontal: spacing.lg },
});
