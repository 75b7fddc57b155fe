import { getNoticeErrors, type Violation } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type Ref } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../services';
import type { ScrollTargetHandle } from './ScrollTarget';

export const UNSENT_PHOTO_MESSAGE = "A photo hasn't finished uploading.";

interface NoticeCheck {
  areErrorsShown: boolean;
  titleRef: Ref<ScrollTargetHandle>;
  /** Opens the preview of a complete draft, or scrolls to what it lacks. */
  openPreview: (violation: Violation) => void;
}

export function useNoticeCheck(hasUnsentPhotos: boolean): NoticeCheck {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const titleRef = useRef<ScrollTargetHandle>(null);

  function openPreview(violation: Violation): void {
    const messages = hasUnsentPhotos
      ? [UNSENT_PHOTO_MESSAGE]
      : Object.values(getNoticeErrors(violation, violation.today));
    setAreErrorsShown(messages.length > 0);
    if (messages.length === 0) {
      navigation.navigate('NoticePreview', { violationId: violation.id });
    } else {
      titleRef.current?.scrollIntoView();
      haptics.playFeedback('error');
      AccessibilityInfo.announceForAccessibility(messages.join(' '));
    }
  }

  return { areErrorsShown, titleRef, openPreview };
}
