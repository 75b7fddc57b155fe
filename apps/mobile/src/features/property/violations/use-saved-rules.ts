import {
  endpoints,
  isSameText,
  MAX_PAGE_SIZE,
  RULE_FIELD_NAMES,
  type RuleFields,
  type SavedRule,
} from '@hoa/contract';
import { useRef } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import type { Confirmation } from '../../../interfaces/dialogs';

export function useSavedRules(): SavedRule[] {
  return useEndpointQuery(endpoints.listSavedRules, { limit: MAX_PAGE_SIZE }).data?.items ?? [];
}

interface RuleReplacement {
  /** Quotes the saved rule that `values` would change, if there is one. */
  getConfirmation: (values: RuleFields & { shouldSaveRule: boolean }) => Confirmation | undefined;
  /** Null unless `getConfirmation` last checked a saved rule with `category`. */
  getBaseRuleRevision: (category: string) => number | null;
}

/** Keeps a violation's `shouldSaveRule` from replacing wording that the user has not seen. */
export function useRuleReplacement(): RuleReplacement {
  const rules = useSavedRules();
  const checkedRule = useRef<SavedRule>(undefined);
  return {
    getConfirmation(values) {
      const rule = rules.find(
        ({ category }) => values.shouldSaveRule && isSameText(category, values.category),
      );
      checkedRule.current = rule;
      if (rule === undefined || RULE_FIELD_NAMES.every((name) => rule[name] === values[name])) {
        return undefined;
      }
      const wording = [rule.bylawRef, rule.ruleText, rule.correctiveAction].filter(Boolean).join('\n\n');
      return {
        title: `Replace the saved rule “${rule.category}”?`,
        message: wording === '' ? 'It has no wording yet.' : `It now says:\n\n${wording}`,
        confirmLabel: 'Replace',
        cancelLabel: 'Keep editing',
      };
    },
    getBaseRuleRevision(category) {
      const rule = checkedRule.current;
      return rule !== undefined && isSameText(rule.category, category) ? rule.revision : null;
    },
  };
}
