export { createEmailedLinkUrl, createLinkUrl, revokeLinks, type Link, type LinkTarget } from './links';
export { defineRenewalPage, getLinkUrlPattern, respondToLink } from './pages';
