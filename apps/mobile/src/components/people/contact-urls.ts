export function getPhoneUrl(phone: string): string {
  return `tel:${encodeURIComponent(phone)}`;
}

/** RFC 6068 requires the `@` before the domain to stay unescaped. */
export function getEmailUrl(email: string): string {
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
}
