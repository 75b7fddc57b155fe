import { formatUnitName, type LetterPreview } from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { Footnote, Section } from '../../ui';
import { UnprintableCharactersBanner } from '../files/UnprintableCharactersBanner';
import { LetterKeyFacts, LetterText } from './LetterContent';
import { BatchDelivery } from './LetterPreviewScreen';

/** For the review of an action that also sends each owner a letter. It shows how they go, and one of them on request. */
export function BatchLetterSection({ letter }: { letter: LetterPreview }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Section
      title="The letter"
      action={{ label: isOpen ? 'Hide it' : 'Read it', onPress: () => setIsOpen(!isOpen) }}
    >
      <UnprintableCharactersBanner characters={letter.unprintableCharacters} />
      {letter.batch && <BatchDelivery batch={letter.batch} />}
      {isOpen && (
        <>
          <LetterText letter={letter} />
          <LetterKeyFacts details={letter.details} deadline={null} isDelivered />
          <Footnote>{`This is the letter to ${formatUnitName(letter.unitLabel)}.`}</Footnote>
        </>
      )}
    </Section>
  );
}
