/** The inputs that the violation editor and the saved rule editor share. */
export const RULE_INPUTS = {
  category: { name: 'category', label: 'Category', placeholder: 'Such as trash bins or parking' },
  bylawRef: {
    name: 'bylawRef',
    label: 'Bylaw reference',
    placeholder: 'Such as Bylaws § 7.3',
    hint: 'A notice has to cite one.',
    autoCorrect: false,
  },
  ruleText: {
    name: 'ruleText',
    label: 'What the rule says',
    placeholder: 'The notice quotes this wording',
    multiline: true,
    isOptional: true,
  },
  correctiveAction: {
    name: 'correctiveAction',
    label: 'What the owner should do',
    placeholder: 'How to put it right',
    multiline: true,
    isOptional: true,
  },
} as const;
