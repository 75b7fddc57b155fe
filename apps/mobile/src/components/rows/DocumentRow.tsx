import {
  DOCX_CONTENT_TYPE,
  formatFileSize,
  formatRecentDate,
  getCalendarDate,
  XLSX_CONTENT_TYPE,
  type CommunityDocument,
  type StoredContentType,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import FileImage from 'lucide-react-native/icons/file-image';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import FileType from 'lucide-react-native/icons/file-type';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useMembership } from '../../session/contexts';
import { Badge, IconTile, Row, type IconGlyph } from '../../ui';

const FILE_TYPES: Record<StoredContentType, { label: string; icon: IconGlyph }> = {
  'application/pdf': { label: 'PDF', icon: FileText },
  'image/jpeg': { label: 'Image', icon: FileImage },
  'image/png': { label: 'Image', icon: FileImage },
  'text/csv': { label: 'CSV', icon: FileSpreadsheet },
  [DOCX_CONTENT_TYPE]: { label: 'Word', icon: FileType },
  [XLSX_CONTENT_TYPE]: { label: 'Excel', icon: FileSpreadsheet },
};

/** Formats `PDF · 84 KB`. */
export function describeFile(document: CommunityDocument): string {
  return `${FILE_TYPES[document.contentType].label} · ${formatFileSize(document.sizeBytes)}`;
}

export function DocumentRow({ document }: { document: CommunityDocument }): ReactNode {
  const navigation = useNavigation();
  const { timeZone, today } = useMembership();
  const addedOn = formatRecentDate(getCalendarDate(document.createdAt, timeZone), today);
  return (
    <Row
      title={document.title}
      subtitle={`${describeFile(document)} · ${addedOn}`}
      leading={<IconTile icon={FILE_TYPES[document.contentType].icon} />}
      trailing={document.visibility === 'board' ? <Badge label="Board" icon={Lock} /> : undefined}
      onPress={() => navigation.navigate('Document', { documentId: document.id })}
    />
  );
}
