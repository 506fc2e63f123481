import { useNavigation } from '@react-navigation/native';
import { object } from 'yup';

import type { ExpenseCategory } from '../../api/schema';
import {
  ListCard,
  ListItemScreen,
  RemoveButton,
  Screen,
  SubmitButton,
  SwitchField,
  TextField,
} from '../../components';
import { useApi, useApiForm } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { createNameSchema } from '../../utils/validation';
import { useExpenseCategories } from './queries';

const SCHEMA = object({ name: createNameSchema('Enter a name for the category') });

function CategoryForm({ category }: { category?: ExpenseCategory }) {
  const api = useApi();
  const navigation = useNavigation();
  const form = useApiForm({
    initialValues: {
      name: category?.name ?? '',
      requires_receipt: category?.requires_receipt ?? false,
    },
    schema: SCHEMA,
    submit: (body, id) =>
      category
        ? api.put('/expense-categories/{id}', { path: { id: category.id }, body })
        : api.post('/expense-categories', { body: { ...body, id } }),
    successMessage: 'Category saved',
    onSuccess: () => navigation.goBack(),
  });

  return (
    <Screen
      title={category ? 'Edit category' : 'New category'}
      footer={<SubmitButton form={form} label="Save category" />}
    >
      <TextField
        {...form.bindField('name')}
        label="Name"
        placeholder="Parking"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <ListCard>
        <SwitchField
          {...form.bindField('requires_receipt')}
          label="Receipt required"
          hint="An item in this category needs a photo."
        />
      </ListCard>
      {category && (
        <RemoveButton
          verb="Archive"
          noun="category"
          message="It can no longer be chosen. Submitted claims keep it."
          request={() => api.delete('/expense-categories/{id}', { path: { id: category.id } })}
          form={form}
        />
      )}
    </Screen>
  );
}

/** Edits the category with `categoryId`, or creates one. */
export function ExpenseCategoryFormScreen({ route }: ScreenProps<'ExpenseCategoryForm'>) {
  const categories = useExpenseCategories();
  const categoryId = route.params?.categoryId;
  if (!categoryId) return <CategoryForm />;
  return (
    <ListItemScreen title="Edit category" query={categories} id={categoryId}>
      {(category) => <CategoryForm category={category} />}
    </ListItemScreen>
  );
}
