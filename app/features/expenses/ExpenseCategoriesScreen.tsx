import { Button, ListRow, PagedList, Screen } from '../../components';
import { useNameSearch } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { getCategoryIcon } from './categoryIcons';
import { useExpenseCategories } from './queries';

/** The categories that a claim's items can have. */
export function ExpenseCategoriesScreen({ navigation }: ScreenProps<'ExpenseCategories'>) {
  const list = useNameSearch(useExpenseCategories(), 'Search categories');

  return (
    <Screen
      title="Expense categories"
      isScrollable={false}
      footer={
        <Button
          label="Add a category"
          icon="add"
          onPress={() => navigation.navigate('ExpenseCategoryForm')}
        />
      }
    >
      <PagedList
        {...list}
        getKey={(category) => category.id}
        renderItem={({ id, name, requires_receipt }) => (
          <ListRow
            icon={getCategoryIcon(name)}
            title={name}
            subtitle={requires_receipt ? 'Receipt required' : 'Receipt optional'}
            onPress={() => navigation.navigate('ExpenseCategoryForm', { categoryId: id })}
          />
        )}
        empty={{
          icon: 'pricetag-outline',
          title: 'No categories',
          message: 'Add what people can claim for.',
        }}
      />
    </Screen>
  );
}
