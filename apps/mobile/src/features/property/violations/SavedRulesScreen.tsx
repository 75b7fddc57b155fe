import { endpoints } from '@hoa/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { ListScreen } from '../../../components/screens/ListScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { Button, EmptyState, Footnote, IconTile, Row } from '../../../ui';

export function SavedRulesScreen({ navigation }: ScreenProps<'SavedRules'>): ReactNode {
  const query = useEndpointPages(endpoints.listSavedRules, {});
  return (
    <ListScreen
      query={query}
      subject="the saved rules"
      renderSummary={({ items }) =>
        items.length > 0 && (
          <Footnote>
            Choose one of these when you log a violation, and its wording is filled in for you.
          </Footnote>
        )
      }
      renderItem={(rule) => (
        <Row
          title={rule.category}
          subtitle={rule.bylawRef || 'No bylaw reference'}
          leading={<IconTile icon={BookOpen} tone="primary" />}
          onPress={() => navigation.navigate('SavedRuleEditor', { rule })}
        />
      )}
      emptyState={
        <EmptyState
          icon={BookOpen}
          title="No saved rules yet."
          message="Save the rules you cite most, and one tap will fill in a violation."
        />
      }
      footer={
        query.data && (
          <Button label="Add a rule" icon={Plus} onPress={() => navigation.navigate('SavedRuleEditor')} />
        )
      }
    />
  );
}
