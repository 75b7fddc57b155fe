import {
  canManageCommunity,
  canViewBoardRecords,
  describeLetterOutcome,
  formatDate,
  formatLetterName,
  formatUnitName,
  joinDetails,
  TENANT_COPY_EXPLANATION,
  type LetterDetail,
} from '@hoa/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileClock from 'lucide-react-native/icons/file-clock';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import Mailbox from 'lucide-react-native/icons/mailbox';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useOpenFile, useShareFile } from '../../../components/files/use-remote-file';
import { getLetterBadge, PAPER_REASON_TEXTS } from '../../../components/letters/letter-appearance';
import { useMembership } from '../../../session/contexts';
import { Badge, Banner, Button, ButtonRow, TitleBlock } from '../../../ui';

export function LetterTitle({ letter }: { letter: LetterDetail }): ReactNode {
  const badge = getLetterBadge(letter, { isBoardView: canViewBoardRecords(useMembership()) });
  const details = [
    formatLetterName(letter),
    formatDate(letter.issuedOn, 'medium'),
    formatUnitName(letter.unitLabel),
  ];
  return (
    <TitleBlock
      title={letter.subject}
      subtitle={joinDetails(details)}
      badge={badge && <Badge {...badge} />}
    />
  );
}

function OutcomeBanner({ letter }: { letter: LetterDetail }): ReactNode {
  const navigation = useNavigation();
  const { isReplaced, replacementId } = letter;
  const outcomeText = describeLetterOutcome(letter);
  if (outcomeText === null) {
    return null;
  }
  if (!isReplaced) {
    return <Banner tone="primary" icon={CircleCheck} title={outcomeText} />;
  }
  const openAction = {
    label: 'Open it',
    onPress: () => navigation.dispatch(StackActions.replace('Letter', { letterId: replacementId })),
  };
  return (
    <Banner
      tone="info"
      icon={FileClock}
      title={outcomeText}
      action={replacementId === null ? undefined : openAction}
    />
  );
}

export function LetterBanners({ letter }: { letter: LetterDetail }): ReactNode {
  const navigation = useNavigation();
  const canMail = canManageCommunity(useMembership());
  const { needsMailing, paperReason, isCertified } = letter;
  return (
    <>
      {letter.isTenantCopy && (
        <Banner tone="info" icon={Mail} title="This is your copy." message={TENANT_COPY_EXPLANATION} />
      )}
      {canMail && needsMailing && paperReason !== null && (
        <Banner
          tone="warning"
          icon={Mailbox}
          title={isCertified ? 'Send this by certified mail.' : 'Print this and mail it.'}
          message={PAPER_REASON_TEXTS[paperReason]}
          action={{
            label: 'To mail',
            onPress: () => navigation.navigate('ToMail', undefined, { pop: true }),
          }}
        />
      )}
      <OutcomeBanner letter={letter} />
    </>
  );
}

export function LetterPdfButtons({ letter }: { letter: LetterDetail }): ReactNode {
  const openAction = useOpenFile();
  const shareAction = useShareFile();
  const file = { url: letter.pdfUrl, title: formatLetterName(letter), extension: 'pdf', isImmutable: true };
  return (
    <ButtonRow>
      <Button
        label="Open PDF"
        icon={FileText}
        shape="pill"
        variant="surface"
        isLoading={openAction.isRunning}
        onPress={() => openAction.run(file)}
      />
      <Button
        label="Share or print"
        icon={Share}
        shape="pill"
        variant="surface"
        isLoading={shareAction.isRunning}
        onPress={() => shareAction.run(file)}
      />
    </ButtonRow>
  );
}
