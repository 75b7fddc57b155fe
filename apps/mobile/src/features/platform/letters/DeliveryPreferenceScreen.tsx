import {
  DELIVERY_PREFERENCE_LABELS,
  DELIVERY_PREFERENCES,
  endpoints,
  formatNames,
  formatUnitName,
  UNOPENED_LETTER_DAYS,
  type DeliveryPreference,
  type OwnerPreference,
} from '@hoa/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { OfflineNote } from '../../../components/actions/OnlineButton';
import { useAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';
import { describePreferenceChange } from '../../../components/letters/letter-appearance';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import {
  Footnote,
  IconTile,
  Row,
  RowGroup,
  Section,
  SelectionRow,
  SkeletonDetail,
  TitleBlock,
  useColors,
} from '../../../ui';

const DESCRIPTIONS: Record<DeliveryPreference, string> = {
  electronic: `Paper only when it's required, or you miss a notice for ${UNOPENED_LETTER_DAYS} days`,
  paper: 'Every bill and notice by mail as well',
};

function PreferenceChoice({ unitId, owner }: { unitId: string; owner: OwnerPreference }): ReactNode {
  const colors = useColors();
  const { timeZone } = useMembership();
  const { showSuccess } = useFeedback();
  const setPreference = useEndpointMutation(endpoints.setDeliveryPreference);
  const saveAction = useAction(async (deliveryPreference: DeliveryPreference) => {
    await setPreference({ unitId, deliveryPreference });
    showSuccess('Your choice is saved.');
  });
  return (
    <>
      <View role="radiogroup" aria-label="How you get bills and notices">
        <RowGroup>
          {DELIVERY_PREFERENCES.map((preference) => {
            const isSelected = preference === owner.deliveryPreference;
            return (
              <SelectionRow
                key={preference}
                role="radio"
                title={DELIVERY_PREFERENCE_LABELS[preference]}
                subtitle={DESCRIPTIONS[preference]}
                isSelected={isSelected}
                trailing={
                  saveAction.isRunning &&
                  !isSelected && <ActivityIndicator aria-hidden color={colors.textMuted} />
                }
                onPress={() => saveAction.run(preference)}
              />
            );
          })}
        </RowGroup>
      </View>
      <OfflineNote>Connect to the internet to change this.</OfflineNote>
      {owner.setAt !== null && <Footnote>{describePreferenceChange(owner, timeZone)}</Footnote>}
    </>
  );
}

export function DeliveryPreferenceScreen({ route }: ScreenProps<'DeliveryPreference'>): ReactNode {
  const { unitId, unitLabel } = route.params;
  const query = useEndpointQuery(endpoints.getDeliveryPreferences, { unitId });
  return (
    <QueryScreen query={query} subject="your choice" skeleton={<SkeletonDetail />}>
      {({ owners, mailingAddress }) => {
        const ownPreference = owners.find(({ isMine }) => isMine);
        const paperOwners = owners.filter(
          ({ isMine, deliveryPreference }) => !isMine && deliveryPreference === 'paper',
        );
        return (
          <>
            <TitleBlock title="Bills and notices" subtitle={formatUnitName(unitLabel)} />
            {ownPreference && <PreferenceChoice unitId={unitId} owner={ownPreference} />}
            {paperOwners.length > 0 && (
              <Footnote>{`${formatNames(paperOwners.map(({ name }) => name))} asked for paper, so your home gets it.`}</Footnote>
            )}
            <Section title="Paper goes to">
              <RowGroup>
                <Row
                  title={mailingAddress ?? 'No address on file'}
                  subtitle={
                    mailingAddress === null ? 'Ask the board to add it' : 'Ask the board to change it'
                  }
                  leading={<IconTile icon={MapPin} tone={mailingAddress === null ? 'warning' : 'primary'} />}
                />
              </RowGroup>
            </Section>
          </>
        );
      }}
    </QueryScreen>
  );
}
