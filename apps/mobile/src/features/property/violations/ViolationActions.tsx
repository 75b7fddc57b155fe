import { getActionRefusal, getNoticeErrors, VIOLATION_PROCESS, type Violation } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useAction } from '../../../components/actions/use-action';
import { RefusedActionRow } from '../../../components/details/ProcessStatus';
import { useUnsentItems } from '../../../outbox/use-outbox';
import { useServices } from '../../../services';
import { IconTile, Row, RowGroup, Section } from '../../../ui';
import { UNSENT_PHOTO_MESSAGE } from './use-notice-check';
import { useViolationActions } from './use-violation-actions';

/** The actions besides the next step, at the end of the screen. One that is not allowed yet says why. */
export function ViolationActions({ violation }: { violation: Violation }): ReactNode {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const { id: violationId, status } = violation;
  const { otherActions } = useViolationActions(violation);
  const hasUnsentPhotos = useUnsentItems(violationId).length > 0;
  const issueAction = useAction(async () => {
    const message = Object.values(getNoticeErrors(violation, violation.today)).join(' ');
    if (message === '') {
      navigation.navigate('NoticePreview', { violationId });
    } else if (
      await dialogs.requestConfirmation({ title: 'Before another notice', message, confirmLabel: 'Edit' })
    ) {
      navigation.navigate('ViolationEditor', { violationId });
    }
  });

  if (otherActions.length === 0) {
    return null;
  }
  return (
    <Section title="Other actions">
      <RowGroup>
        {status !== 'draft' &&
          getActionRefusal(VIOLATION_PROCESS, violation.facts, 'issue_notice') === null && (
            <Row
              title="Issue another notice"
              subtitle={hasUnsentPhotos ? UNSENT_PHOTO_MESSAGE : 'Earlier notices stay as they are'}
              leading={<IconTile icon={Send} />}
              onPress={hasUnsentPhotos ? undefined : issueAction.run}
            />
          )}
        {otherActions.map(({ name, label, subtitle, icon, disabledReason, onPress }) =>
          disabledReason === undefined ? (
            <Row
              key={name}
              title={label}
              subtitle={subtitle}
              leading={<IconTile icon={icon} />}
              onPress={onPress}
            />
          ) : (
            <RefusedActionRow key={name} title={label} reason={disabledReason} />
          ),
        )}
      </RowGroup>
    </Section>
  );
}
