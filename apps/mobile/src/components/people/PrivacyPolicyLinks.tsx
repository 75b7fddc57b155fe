import { PRIVACY_POLICY_PATH } from '@hoa/contract';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useServices } from '../../services';
import { Icon, IconTile, Row, TextButton } from '../../ui';
import { useAction } from '../actions/use-action';

const LABEL = 'Privacy policy';

/** Returns a function that opens the server's privacy policy in the browser. */
function useOpenPrivacyPolicy(): () => void {
  const { apiUrl, links } = useServices();
  return useAction(() => links.openUrl(apiUrl + PRIVACY_POLICY_PATH)).run;
}

export function PrivacyPolicyButton(): ReactNode {
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  return <TextButton label={LABEL} variant="body" onPress={openPrivacyPolicy} />;
}

export function PrivacyPolicyRow(): ReactNode {
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  return (
    <Row
      leading={<IconTile icon={ShieldCheck} />}
      title={LABEL}
      trailing={<Icon glyph={ExternalLink} />}
      onPress={openPrivacyPolicy}
    />
  );
}
