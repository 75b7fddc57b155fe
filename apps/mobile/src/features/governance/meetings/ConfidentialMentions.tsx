import { formatNames, type ConfidentialMention } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Banner, Row, RowGroup, Text, VStack } from '../../../ui';

const SECTION_NAMES: Record<ConfidentialMention['section'], string> = {
  agenda: 'On the agenda',
  minutes: 'In the minutes',
  motions: 'In a motion',
};

export function ConfidentialMentions({ mentions }: { mentions: ConfidentialMention[] }): ReactNode {
  const navigation = useNavigation();
  if (mentions.length === 0) {
    return null;
  }
  return (
    <VStack gap="sm">
      <Banner
        tone="danger"
        icon={Lock}
        title="Check for private details"
        message="These names or homes are also in a confidential item."
        action={{ label: 'Edit', onPress: () => navigation.goBack() }}
      />
      <RowGroup>
        {mentions.map(({ section, names, excerpt }, index) => (
          <Row key={index} title={formatNames(names)} subtitle={SECTION_NAMES[section]}>
            <Text variant="caption">“{excerpt}”</Text>
          </Row>
        ))}
      </RowGroup>
    </VStack>
  );
}
