import { formatCount, type AnnouncementDelivery } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { DetailRow, Footnote, RowGroup, Section } from '../../ui';
import { UnreachedUnitRow } from './UnreachedUnitRow';

interface DeliveryReportProps {
  announcementId: string;
  delivery: AnnouncementDelivery;
}

export function DeliveryReport({ announcementId, delivery }: DeliveryReportProps): ReactNode {
  const navigation = useNavigation();
  const { emailCount, deviceCount, unreachedUnitCount, unreachedUnits } = delivery;
  const seeAllAction = {
    label: 'See all',
    onPress: () => navigation.navigate('UnreachedUnits', { announcementId }),
  };
  return (
    <>
      <Section title="Sent to">
        <RowGroup>
          <DetailRow label="By e-mail" value={formatCount(emailCount, 'address', 'addresses')} />
          {deviceCount > 0 && <DetailRow label="By notification" value={formatCount(deviceCount, 'phone')} />}
        </RowGroup>
        {unreachedUnitCount === 0 && <Footnote icon={CircleCheck}>It went to every unit.</Footnote>}
      </Section>
      {unreachedUnitCount > 0 && (
        <Section
          title={`${formatCount(unreachedUnitCount, 'unit')} not reached`}
          action={unreachedUnitCount > unreachedUnits.length ? seeAllAction : undefined}
        >
          <RowGroup>
            {unreachedUnits.map((unit) => (
              <UnreachedUnitRow key={unit.id} unit={unit} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
