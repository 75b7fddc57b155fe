import { getNoticeErrors, isViolationOpen, isViolationTransition, type Violation } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useAction } from '../../../components/actions/use-action';
import { useUnsentItems } from '../../../outbox/use-outbox';
import { useServices } from '../../../services';
import { IconTile, Row, RowGroup } from '../../../ui';
import { UNSENT_PHOTO_MESSAGE } from './use-notice-check';

/** The less common actions, at the end of the screen. */
export function ViolationActions({ violation }: { violation: Violation }): ReactNode {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const { id: violationId, status } = violation;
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

  if (!isViolationTransition(status, 'closed')) {
    return null;
  }
  return (
    <RowGroup>
      {status !== 'draft' && isViolationOpen(status) && !violation.isFormerOwner && (
        <Row
          title="Issue another notice"
          subtitle={hasUnsentPhotos ? UNSENT_PHOTO_MESSAGE : 'Earlier notices stay as they are'}
          leading={<IconTile icon={Send} />}
          onPress={hasUnsentPhotos ? undefined : issueAction.run}
        />
      )}
      <Row
        title="Close violation"
        subtitle="Take no further action"
        leading={<IconTile icon={Archive} />}
        onPress={() => navigation.navigate('ViolationOutcome', { violationId, outcome: 'closed' })}
      />
    </RowGroup>
  );
}
