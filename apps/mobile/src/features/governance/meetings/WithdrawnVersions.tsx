import { formatRecentDate, getCalendarDate, type WithdrawnMinutes } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useMembership } from '../../../session/contexts';
import { IconTile, Row, RowGroup, Section, Text } from '../../../ui';

export function WithdrawnVersions({ versions }: { versions: WithdrawnMinutes[] }): ReactNode {
  const navigation = useNavigation();
  const { timeZone, today } = useMembership();
  if (versions.length === 0) {
    return null;
  }
  return (
    <Section title="Earlier versions">
      <RowGroup>
        {versions.map(({ versionNumber, documentId, withdrawnAt, withdrawnByName, reason }) => (
          <Row
            key={documentId}
            title={`Version ${versionNumber}`}
            subtitle={`Withdrawn ${formatRecentDate(getCalendarDate(withdrawnAt, timeZone), today)} by ${withdrawnByName}`}
            leading={<IconTile icon={Archive} />}
            onPress={() => navigation.navigate('Document', { documentId })}
          >
            <Text variant="caption">{reason}</Text>
          </Row>
        ))}
      </RowGroup>
    </Section>
  );
}
