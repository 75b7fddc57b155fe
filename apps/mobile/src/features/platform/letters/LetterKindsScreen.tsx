import { LETTER_KINDS, LETTER_POLICIES, type LetterKind } from '@hoa/contract';
import { partition } from 'es-toolkit';
import FilePen from 'lucide-react-native/icons/file-pen';
import Flag from 'lucide-react-native/icons/flag';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../navigation/stack';
import { Footnote, IconTile, Row, RowGroup, ScrollScreen, Section } from '../../../ui';

const DUES_KINDS: LetterKind[] = [
  'bill',
  'dues_change',
  'special_assessment',
  'reminder',
  'past_due_letter',
  'final_notice',
  'payment_plan',
];

const [VIOLATION_KINDS, OTHER_KINDS] = partition(
  LETTER_KINDS.filter((kind) => LETTER_POLICIES[kind].passages.length > 0 && !DUES_KINDS.includes(kind)),
  (kind) => LETTER_POLICIES[kind].isAboutViolation === true,
);

const SECTIONS = [
  { title: 'Dues', icon: Wallet, tone: 'primary', kinds: DUES_KINDS },
  { title: 'Violations', icon: Flag, tone: 'warning', kinds: VIOLATION_KINDS },
  { title: 'Other letters', icon: FilePen, tone: 'info', kinds: OTHER_KINDS },
] as const;

export function LetterKindsScreen({ navigation }: ScreenProps<'LetterKinds'>): ReactNode {
  return (
    <ScrollScreen>
      <Footnote>
        Put each kind of letter in your own words, once. You can still change a single one in its preview.
      </Footnote>
      {SECTIONS.map(({ title, kinds, ...tileProps }) => (
        <Section key={title} title={title}>
          <RowGroup>
            {kinds.map((kind) => (
              <Row
                key={kind}
                title={LETTER_POLICIES[kind].label}
                leading={<IconTile {...tileProps} />}
                onPress={() => navigation.navigate('LetterWording', { kind })}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </ScrollScreen>
  );
}
