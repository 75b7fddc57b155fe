export {
  buildPayLink,
  createEmailedLinkUrl,
  LINK_LIFETIME_DAYS,
  createLinkUrl,
  createPayLinkBlock,
  getLinkLabel,
  revokeLinks,
  type Link,
  type LinkTarget,
} from './links';
export { defineRenewalPage, getLinkUrlPattern, respondToLink } from './pages';
