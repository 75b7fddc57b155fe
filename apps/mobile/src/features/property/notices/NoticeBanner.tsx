import { isViolationOpen, type Notice } from '@hoa/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Mailbox from 'lucide-react-native/icons/mailbox';
import type { ReactNode } from 'react';
import { Banner } from '../../../ui';

export function NoticeBanner({ notice }: { notice: Notice }): ReactNode {
  if (notice.needsMailing && !notice.isRecipient) {
    return (
      <Banner
        tone="warning"
        icon={Mailbox}
        title="Print the PDF and mail it."
        message={notice.mailingAddress ?? 'This unit has no address on file.'}
      />
    );
  }
  if (isViolationOpen(notice.violationStatus)) {
    return null;
  }
  const title =
    notice.violationStatus === 'cured' ? 'The board marked this as fixed.' : 'The board closed this.';
  return <Banner tone="primary" icon={CircleCheck} title={title} />;
}
