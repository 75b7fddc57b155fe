import { formatFileSize, formatRecentDate, getCalendarDate, type CommunityDocument } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useMembership } from '../session/contexts';
import { Badge, IconTile, Row } from '../ui';

export function isPdf({ contentType }: CommunityDocument): boolean {
  return contentType === 'application/pdf';
}

/** Formats `PDF · 84 KB`. */
export function describeFile(document: CommunityDocument): string {
  return `${isPdf(document) ? 'PDF' : 'Image'} · ${formatFileSize(document.sizeBytes)}`;
}

export function DocumentRow({ document }: { document: CommunityDocument }): ReactNode {
  const navigation = useNavigation();
  const { timeZone, today } = useMembership();
  const addedOn = formatRecentDate(getCalendarDate(document.createdAt, timeZone), today);
  return (
    <Row
      title={document.title}
      subtitle={`${describeFile(document)} · ${addedOn}`}
      leading={<IconTile icon={isPdf(document) ? FileText : FileImage} />}
      trailing={document.visibility === 'board' ? <Badge label="Board" icon={Lock} /> : undefined}
      onPress={() => navigation.navigate('Document', { documentId: document.id })}
    />
  );
}
