import {
  formatCount,
  formatNames,
  formatUnitName,
  getLetterNoun,
  LETTER_POLICIES,
  type LetterPreview,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Mailbox from 'lucide-react-native/icons/mailbox';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import type { Query } from '../../api/query-state';
import { Badge, Banner, Button, DetailRow, Footnote, RowGroup, TitleBlock } from '../../ui';
import { OnlineButton } from '../actions/OnlineButton';
import { useAction } from '../actions/use-action';
import { usePreviewCheck } from '../actions/use-preview-check';
import { PdfPreviewButton } from '../files/PdfPreviewButton';
import { UnprintableCharactersBanner } from '../files/UnprintableCharactersBanner';
import { PhotoRecordSkeleton } from '../photos/PhotoRecordSkeleton';
import { QueryScreen } from '../screens/QueryScreen';
import { PAPER_REASON_TEXTS } from './letter-appearance';
import { LetterKeyFacts, LetterText } from './LetterContent';
import { LetterDelivery } from './LetterDelivery';

interface SendProps {
  /** Such as "Issue this notice". */
  sendLabel: string;
  /** Must pass `previewHash` to the action. It shows the result and leaves the screen. */
  onSend: (previewHash: string | undefined) => Promise<void>;
}

export function isAddressMissing({ batch, paperReason, mailingAddress }: LetterPreview): boolean {
  return batch === null && paperReason !== null && mailingAddress === null;
}

function PaperBanner({ preview }: { preview: LetterPreview }): ReactNode {
  const { paperReason, isCertified, unitLabel } = preview;
  if (paperReason === null) {
    return null;
  }
  if (isAddressMissing(preview)) {
    const message = `${PAPER_REASON_TEXTS[paperReason]} Add an address, or hand the letter over yourself.`;
    return (
      <Banner
        tone="danger"
        icon={MapPinOff}
        title={`${formatUnitName(unitLabel)} has no address.`}
        message={message}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon={Mailbox}
      title={isCertified ? 'This one needs certified mail.' : "You'll need to mail this one."}
      message={`${PAPER_REASON_TEXTS[paperReason]} It will wait in To mail.`}
    />
  );
}

export function BatchDelivery({ batch }: { batch: NonNullable<LetterPreview['batch']> }): ReactNode {
  const { letterCount, paperCount, missingAddressCount } = batch;
  return (
    <>
      {missingAddressCount > 0 && (
        <Banner
          tone="warning"
          icon={MapPinOff}
          title={`${formatCount(missingAddressCount, 'home has', 'homes have')} no address.`}
          message="Add it in To mail after sending, or hand the letter over yourself."
        />
      )}
      <RowGroup>
        <DetailRow label="Goes to" value={formatCount(letterCount, 'home')} />
        <DetailRow
          label="For you to mail"
          value={paperCount > 0 ? formatCount(paperCount, 'letter') : 'None'}
        />
      </RowGroup>
    </>
  );
}

export function PreviewContent({
  preview,
  onEdit,
}: {
  preview: LetterPreview;
  onEdit: () => void;
}): ReactNode {
  const { kind, batch, pdfUrl, enclosureNames } = preview;
  const noun = getLetterNoun(kind);
  const unitName = formatUnitName(preview.unitLabel);
  const hasPassages = LETTER_POLICIES[kind].passages.length > 0;
  return (
    <>
      <TitleBlock
        title={preview.subject}
        subtitle={batch ? `As ${unitName} will get it` : `${noun} to ${unitName}`}
        badge={<Badge label="Not issued yet" />}
      />
      {batch ? <BatchDelivery batch={batch} /> : <PaperBanner preview={preview} />}
      <UnprintableCharactersBanner characters={preview.unprintableCharacters} />
      <LetterKeyFacts
        deadline={preview.deadline}
        details={preview.details}
        isDelivered={preview.paperReason === null}
      />
      {batch === null && <LetterDelivery recipients={preview.recipients} />}
      <LetterText
        letter={preview}
        action={hasPassages ? { label: 'Edit wording', onPress: onEdit } : undefined}
      />
      {enclosureNames.length > 0 && (
        <Footnote icon={Paperclip}>Enclosed: {formatNames(enclosureNames)}</Footnote>
      )}
      {pdfUrl !== null && <PdfPreviewButton url={pdfUrl} title={`${noun} preview`} />}
      <Footnote icon={Lock} align="center">
        {`A ${noun.toLowerCase()} can't be changed once it's issued.`}
      </Footnote>
    </>
  );
}

interface SendButtonsProps extends SendProps {
  preview: LetterPreview;
  callWithPreviewHash: ReturnType<typeof usePreviewCheck>;
  onAddAddress: () => void;
}

function SendButtons({
  preview,
  sendLabel,
  onSend,
  callWithPreviewHash,
  onAddAddress,
}: SendButtonsProps): ReactNode {
  const sendAction = useAction(() => callWithPreviewHash(onSend));
  const buttonProps = {
    offlineReason: `Connect to the internet to issue a ${getLetterNoun(preview.kind).toLowerCase()}.`,
    isLoading: sendAction.isRunning,
    onPress: sendAction.run,
  };
  if (!isAddressMissing(preview)) {
    return <OnlineButton label={sendLabel} icon={Send} {...buttonProps} />;
  }
  return (
    <>
      <Button label="Add an address" isDisabled={sendAction.isRunning} onPress={onAddAddress} />
      <OnlineButton label="Issue it to hand over" variant="secondary" {...buttonProps} />
    </>
  );
}

/** Previews a letter of any kind, lets the board edit its wording or add a missing address, and sends it. */
export function LetterPreviewScreen({
  query,
  ...sendProps
}: SendProps & { query: Query<LetterPreview> }): ReactNode {
  const navigation = useNavigation();
  const [editCount, setEditCount] = useState(0);
  const callWithPreviewHash = usePreviewCheck(query, editCount);

  function editWording({ kind, matterId }: LetterPreview): void {
    setEditCount(editCount + 1);
    navigation.navigate('LetterWording', { kind, matterId });
  }

  function addAddress({ unitId, unitLabel, ownershipId }: LetterPreview): void {
    setEditCount(editCount + 1);
    navigation.navigate('MailingAddress', { unitId, unitLabel, ownershipId });
  }

  return (
    <QueryScreen
      query={query}
      subject="the preview"
      skeleton={<PhotoRecordSkeleton />}
      renderFooter={(preview) => (
        <SendButtons
          preview={preview}
          callWithPreviewHash={callWithPreviewHash}
          onAddAddress={() => addAddress(preview)}
          {...sendProps}
        />
      )}
    >
      {(preview) => <PreviewContent preview={preview} onEdit={() => editWording(preview)} />}
    </QueryScreen>
  );
}
