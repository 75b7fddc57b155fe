import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { HStack, Text, TextButton, useColors, type Action } from '../../../ui';

interface ActionPromptProps extends Action {
  question: string;
  isLoading?: boolean;
}

/** An alternative to submitting a form. As plain text, it cannot be mistaken for the submit button. */
export function ActionPrompt({ question, isLoading, ...action }: ActionPromptProps): ReactNode {
  const colors = useColors();
  return (
    <HStack gap="xs" justify="center" canWrap>
      <Text color="textMuted" align="center">
        {question}
      </Text>
      <TextButton variant="body" {...action} />
      {isLoading && <ActivityIndicator aria-hidden color={colors.primary} />}
    </HStack>
  );
}
