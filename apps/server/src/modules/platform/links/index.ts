export {
  buildPayLink,
  createEmailedLinkUrl,
  LINK_LIFETIME_DAYS,
  createLinkUrl,
  createPayLinkBlock,
  revokeLinks,
  type Link,
  type LinkTarget,
} from './links';
export { defineRenewalPage, getLinkUrlPattern, respondToLink } from './pages';
