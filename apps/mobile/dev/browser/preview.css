/* react-native-web ignores `thumbColor` while a Switch is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

/* A native header insets its items; React Navigation's web header does not. */
div:has(> h1[aria-level]) + div:has(svg) {
  transform: translateX(-6px);
}

/* Set by `emulateFontScale`. */
[data-scaled-text] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}
