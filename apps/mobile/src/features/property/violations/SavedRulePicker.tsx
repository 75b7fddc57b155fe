import { RULE_FIELD_NAMES, type SavedRule } from '@hoa/contract';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Button, Field, HStack, useIsLargeText } from '../../../ui';
import { useSavedRules } from './use-saved-rules';
import type { ViolationForm } from './use-violation-form';

const COLLAPSED_RULE_COUNT = 8;

/** Fills the rule fields of `form` from a saved rule. It renders nothing until the board has saved one. */
export function SavedRulePicker({ form }: { form: ViolationForm }): ReactNode {
  const rules = useSavedRules();
  const category = useWatch({ control: form.control, name: 'category' });
  const isLargeText = useIsLargeText();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRules = isExpanded ? rules : rules.slice(0, COLLAPSED_RULE_COUNT);

  function applyRule(rule: SavedRule): void {
    for (const name of RULE_FIELD_NAMES) {
      form.setValue(name, rule[name], { shouldDirty: true, shouldValidate: true });
    }
  }

  if (rules.length === 0) {
    return null;
  }
  return (
    <Field label="Start from a saved rule">
      <HStack gap="sm" canWrap>
        {visibleRules.map((rule) => (
          <Button
            key={rule.id}
            label={rule.category}
            accessibilityLabel={rule.category === category ? `${category}, selected` : undefined}
            shape={isLargeText ? 'block' : 'pill'}
            variant={rule.category === category ? 'primary' : 'surface'}
            icon={rule.category === category ? Check : undefined}
            onPress={() => applyRule(rule)}
          />
        ))}
        {visibleRules.length < rules.length && (
          <Button
            label={`Show all ${rules.length}`}
            shape="pill"
            variant="secondary"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </HStack>
    </Field>
  );
}
