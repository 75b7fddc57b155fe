import {
  DOCUMENT_CATEGORIES,
  DOCUMENT_CATEGORY_LABELS,
  type DocumentCategory,
  type DocumentVisibility,
} from '@hoa/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import Folder from 'lucide-react-native/icons/folder';
import Landmark from 'lucide-react-native/icons/landmark';
import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Users from 'lucide-react-native/icons/users';
import type { ChoiceOption, IconGlyph } from '../../../ui';

export const CATEGORY_ICONS: Record<DocumentCategory, IconGlyph> = {
  bylaws: BookOpen,
  minutes: NotebookPen,
  financial: Landmark,
  other: Folder,
};

export const CATEGORY_OPTIONS: ChoiceOption<DocumentCategory>[] = DOCUMENT_CATEGORIES.map((category) => ({
  value: category,
  label: DOCUMENT_CATEGORY_LABELS[category],
  icon: CATEGORY_ICONS[category],
}));

export const VISIBILITY_LABELS: Record<DocumentVisibility, string> = { all: 'Everyone', board: 'Board only' };

export function listVisibilityOptions(excludesTenants: boolean): ChoiceOption<DocumentVisibility>[] {
  return [
    { value: 'all', label: excludesTenants ? 'All owners' : VISIBILITY_LABELS.all, icon: Users },
    { value: 'board', label: VISIBILITY_LABELS.board, icon: Lock },
  ];
}
