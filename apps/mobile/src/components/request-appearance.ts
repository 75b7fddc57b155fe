import { REQUEST_STATUS_LABELS, type RequestCategory, type RequestStatus } from '@hoa/contract';
import Building2 from 'lucide-react-native/icons/building-2';
import Droplets from 'lucide-react-native/icons/droplets';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trees from 'lucide-react-native/icons/trees';
import type { BadgeProps, IconGlyph, Tone } from '../ui';

export const REQUEST_CATEGORY_ICONS: Record<RequestCategory, IconGlyph> = {
  plumbing: Droplets,
  landscaping: Trees,
  common_area: Building2,
  other: Ellipsis,
};

const STATUS_TONES: Record<RequestStatus, Tone> = {
  submitted: 'warning',
  in_progress: 'info',
  resolved: 'primary',
  closed: 'neutral',
};

export function getRequestStatusBadge(status: RequestStatus): BadgeProps {
  return { label: REQUEST_STATUS_LABELS[status], tone: STATUS_TONES[status] };
}
