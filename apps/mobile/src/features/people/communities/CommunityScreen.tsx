import { endpoints, formatCount, STATE_NAMES } from '@hoa/contract';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import FilePen from 'lucide-react-native/icons/file-pen';
import Gavel from 'lucide-react-native/icons/gavel';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { formatTimeZone } from '../../../components/forms/time-zones';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { HeaderButton, HeaderRight, IconTile, Row, RowGroup, Section, TitleBlock } from '../../../ui';
import { DuesSection } from './DuesSection';

export function CommunityScreen({ navigation }: ScreenProps<'Community'>): ReactNode {
  const query = useEndpointQuery(endpoints.getCommunity, {});
  const openEditor = (): void => navigation.navigate('CommunityEditor');
  return (
    <QueryScreen query={query} subject="the settings">
      {(community) => (
        <>
          <HeaderRight>
            <HeaderButton label="Edit" onPress={openEditor} />
          </HeaderRight>
          <TitleBlock title={community.name} />
          <RowGroup>
            <Row
              leading={<IconTile icon={MapPin} tone="primary" />}
              title="Mailing address"
              subtitle={community.mailingAddress || 'Not added yet'}
              onPress={openEditor}
            />
            <Row
              leading={<IconTile icon={Mail} tone="primary" />}
              title="Contact e-mail"
              subtitle={community.contactEmail ?? 'Replies go to a board member'}
              onPress={openEditor}
            />
            <Row
              leading={<IconTile icon={Clock} tone="primary" />}
              title="Time zone"
              subtitle={formatTimeZone(community.timeZone)}
              onPress={openEditor}
            />
          </RowGroup>
          <DuesSection community={community} />
          <Section title="Rules and letters">
            <RowGroup>
              <Row
                leading={<IconTile icon={Scale} tone="primary" />}
                title="State limits"
                subtitle={community.stateCode ? STATE_NAMES[community.stateCode] : 'No state named yet'}
                onPress={() => navigation.navigate('StateLimits')}
              />
              <Row
                leading={<IconTile icon={Gavel} tone="primary" />}
                title="Time to ask for a hearing"
                subtitle={`${community.hearingRequestDays} days from a notice's delivery`}
                onPress={() => navigation.navigate('CommunityEditor', { focusedField: 'hearingRequestDays' })}
              />
              <Row
                leading={<IconTile icon={PencilRuler} tone="primary" />}
                title="Time to decide an application"
                subtitle={formatCount(community.applicationReviewDays, 'day')}
                onPress={() =>
                  navigation.navigate('CommunityEditor', { focusedField: 'applicationReviewDays' })
                }
              />
              <Row
                leading={<IconTile icon={FilePen} tone="primary" />}
                title="Letter wording"
                subtitle="Put letters in your own words"
                onPress={() => navigation.navigate('LetterKinds')}
              />
            </RowGroup>
          </Section>
          <Section title="Records">
            <RowGroup>
              <Row
                leading={<IconTile icon={Download} tone="primary" />}
                title="Export everything"
                subtitle="All your records, in one file"
                onPress={() => navigation.navigate('Export')}
              />
            </RowGroup>
          </Section>
        </>
      )}
    </QueryScreen>
  );
}
