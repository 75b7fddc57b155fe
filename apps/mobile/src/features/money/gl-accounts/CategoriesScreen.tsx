import { CATEGORY_TYPES, endpoints, type GlAccount } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { CATEGORY_TYPE_LABELS, TAX_CLASS_TEXTS } from '../../../components/accounting/category-text';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { Button, Row, RowGroup, Section, SkeletonRows } from '../../../ui';

function CategorySection({ title, categories }: { title: string; categories: GlAccount[] }): ReactNode {
  const navigation = useNavigation();
  if (categories.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <RowGroup>
        {categories.map((category) => (
          <Row
            key={category.id}
            title={category.name}
            subtitle={
              category.taxClass === 'property_expense' ? undefined : TAX_CLASS_TEXTS[category.taxClass].title
            }
            onPress={() => navigation.navigate('CategoryEditor', { category })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function CategorySections({ glAccounts }: { glAccounts: GlAccount[] }): ReactNode {
  const activeCategories = glAccounts.filter((category) => !category.isArchived);
  const archivedCategories = glAccounts.filter((category) => category.isArchived);
  return (
    <>
      {CATEGORY_TYPES.map((type) => (
        <CategorySection
          key={type}
          title={CATEGORY_TYPE_LABELS[type]}
          categories={activeCategories.filter((category) => category.type === type)}
        />
      ))}
      <CategorySection title="Archived" categories={archivedCategories} />
    </>
  );
}

export function CategoriesScreen({ navigation }: ScreenProps<'Categories'>): ReactNode {
  const query = useEndpointQuery(endpoints.getAccountingSetup, {});
  return (
    <QueryScreen
      query={query}
      subject="the categories"
      skeleton={<SkeletonRows />}
      renderFooter={() => (
        <Button label="Add a category" icon={Plus} onPress={() => navigation.navigate('CategoryEditor')} />
      )}
    >
      {({ glAccounts }) => <CategorySections glAccounts={glAccounts} />}
    </QueryScreen>
  );
}
