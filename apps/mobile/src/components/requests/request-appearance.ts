import { formatRequestStatus, type RequestCategory, type RequestStatus } from '@hoa/contract';
import Building2 from 'lucide-react-native/icons/building-2';
import Droplets from 'lucide-react-native/icons/droplets';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trees from 'lucide-react-native/icons/trees';
import type { BadgeProps, IconGlyph, Tone } from '../../ui';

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

export function getRequestStatusBadge(request: { status: RequestStatus; isDeclined?: boolean }): BadgeProps {
  return { label: formatRequestStatus(request), tone: STATUS_TONES[request.status] };
}
