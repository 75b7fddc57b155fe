import type { Announcement } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { IconTile, Row, Text } from '../../ui';
import { useRelativeTime } from './relative-time';

/** Enough to fill two lines. Without a limit, a screen reader would read the whole message as the row's name. */
const EXCERPT_WORD_COUNT = 24;

function getExcerpt(text: string): string {
  return text.split(/\s+/, EXCERPT_WORD_COUNT).join(' ');
}

export function AnnouncementRow({ announcement }: { announcement: Announcement }): ReactNode {
  const navigation = useNavigation();
  const formatTime = useRelativeTime();
  const isPinned = announcement.pinnedUntil !== null;
  const postedText = `Posted ${formatTime(announcement.createdAt)}`;
  return (
    <Row
      leading={
        isPinned ? <IconTile icon={Pin} tone="warning" /> : <IconTile icon={Megaphone} tone="primary" />
      }
      title={announcement.title}
      onPress={() => navigation.navigate('Announcement', { announcementId: announcement.id })}
    >
      <Text variant="caption" numberOfLines={2}>
        {getExcerpt(announcement.text)}
      </Text>
      <Text variant="caption" color="textMuted">
        {isPinned ? `Pinned · ${postedText}` : postedText}
      </Text>
    </Row>
  );
}
