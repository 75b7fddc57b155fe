import { formatChoiceLimit, type Question } from '@hoa/contract';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnounceResult } from '../../../components/actions/use-feedback';
import { toggleId } from '../../../components/forms/toggled-ids';
import { useIsNarrowScreen } from '../../../components/screens/use-is-narrow-screen';
import {
  Avatar,
  Card,
  CheckMark,
  Footnote,
  HStack,
  OptionButton,
  Row,
  RowGroup,
  Section,
  spacing,
  Text,
  useSetToast,
  type Tone,
} from '../../../ui';

const AVATAR_TONES: Tone[] = ['info', 'warning', 'primary'];

interface ChoicesProps {
  question: Question;
  choiceIds: string[];
  onToggle: (choiceId: string) => void;
}

function YesNoChoices({ question, choiceIds, onToggle }: ChoicesProps): ReactNode {
  return (
    <HStack role="radiogroup" aria-label={question.text} gap="sm" align="stretch">
      {question.choices.map(({ id, text }) => (
        <OptionButton
          key={id}
          option={{ value: id, label: text, icon: choiceIds.includes(id) ? Check : undefined }}
          columnCount={2}
          isCentered
          isSelected={choiceIds.includes(id)}
          onPress={() => onToggle(id)}
        />
      ))}
    </HStack>
  );
}

function ChoiceRows({ question, choiceIds, onToggle }: ChoicesProps): ReactNode {
  const isSingleChoice = question.maxChoiceCount === 1;
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View role={isSingleChoice ? 'radiogroup' : 'group'} aria-label={question.text}>
      <RowGroup>
        {question.choices.map(({ id, text, description }, index) => {
          const checkMark = <CheckMark isChecked={choiceIds.includes(id)} />;
          const avatar = <Avatar name={text} tone={AVATAR_TONES[index % AVATAR_TONES.length]} />;
          return (
            <Row
              key={id}
              role={isSingleChoice ? 'radio' : 'checkbox'}
              aria-checked={choiceIds.includes(id)}
              title={text}
              subtitle={description}
              leading={isNarrowScreen ? checkMark : avatar}
              trailing={isNarrowScreen ? null : checkMark}
              onPress={() => onToggle(id)}
            />
          );
        })}
      </RowGroup>
    </View>
  );
}

interface BallotQuestionProps {
  question: Question;
  choiceIds: string[];
  onChange: (choiceIds: string[]) => void;
}

/** Tapping a marked choice clears it. One choice too many is refused with a message. */
export function BallotQuestion({ question, choiceIds, onChange }: BallotQuestionProps): ReactNode {
  const { text, description, maxChoiceCount } = question;
  const announceResult = useAnnounceResult();
  const setToast = useSetToast();
  const [isDescriptionShown, setIsDescriptionShown] = useState(false);
  const Choices = question.kind === 'yes_no' ? YesNoChoices : ChoiceRows;
  const descriptionAction = {
    label: isDescriptionShown ? 'Hide' : 'Read it',
    onPress: () => setIsDescriptionShown(!isDescriptionShown),
  };

  function toggleChoice(choiceId: string): void {
    const toggledIds = toggleId(choiceIds, choiceId);
    if (maxChoiceCount === 1 || toggledIds.length <= maxChoiceCount) {
      onChange(toggledIds.slice(-maxChoiceCount));
    } else {
      const message = `You can choose only ${maxChoiceCount}. Unmark one first.`;
      announceResult('error', message);
      setToast({ message });
    }
  }

  return (
    <Section title={text} action={description === '' ? undefined : descriptionAction}>
      {isDescriptionShown && (
        <Card>
          <Text selectable>{description}</Text>
        </Card>
      )}
      {question.kind === 'choice' && (
        <HStack canWrap justify="space-between" style={styles.instructions}>
          <Footnote>{formatChoiceLimit(question)}</Footnote>
          {maxChoiceCount > 1 && <Footnote>{choiceIds.length} chosen</Footnote>}
        </HStack>
      )}
      <Choices question={question} choiceIds={choiceIds} onToggle={toggleChoice} />
    </Section>
  );
}

const styles = StyleSheet.create({ instructions: { marginTop: -spacing.sm } });
