import { getNoticeErrors, type Violation } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAnnounceResult } from '../../../components/actions/use-feedback';
import { useUnsentItems } from '../../../outbox/use-outbox';

export const UNSENT_PHOTO_MESSAGE = "A photo hasn't finished uploading.";

interface NoticeCheck {
  /** How many times in a row `openPreview` has found the draft incomplete. */
  failureCount: number;
  /** Opens the preview of a complete draft, or announces what it lacks. */
  openPreview: (violation: Violation) => void;
}

export function useNoticeCheck(violationId: string): NoticeCheck {
  const navigation = useNavigation();
  const announceResult = useAnnounceResult();
  const hasUnsentPhotos = useUnsentItems(violationId).length > 0;
  const [failureCount, setFailureCount] = useState(0);

  function openPreview(violation: Violation): void {
    const messages = hasUnsentPhotos
      ? [UNSENT_PHOTO_MESSAGE]
      : Object.values(getNoticeErrors(violation, violation.today));
    if (messages.length === 0) {
      setFailureCount(0);
      navigation.navigate('NoticePreview', { violationId });
    } else {
      setFailureCount(failureCount + 1);
      announceResult('error', messages.join(' '));
    }
  }

  return { failureCount, openPreview };
}
