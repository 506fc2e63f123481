import type { FormTemplate } from '../../../api/schema';
import { ListRow, PagedList, type ListQuery } from '../../../components';
import { useNameSearch } from '../../../hooks';
import { describeForm, getFormIcon } from '../describeForm';
import { KINDS } from '../kinds';

interface TemplateListProps {
  query: ListQuery<FormTemplate>;
  /** Defaults to what the form is for. */
  getSubtitle?: (template: FormTemplate) => string;
  onSelect: (template: FormTemplate) => void;
}

const KIND_ORDER = Object.keys(KINDS);

function compareKinds(first: FormTemplate, second: FormTemplate): number {
  return KIND_ORDER.indexOf(first.kind) - KIND_ORDER.indexOf(second.kind);
}

/** A searchable list of forms, grouped by kind. Its `Screen` is not scrollable. */
export function TemplateList({ query, getSubtitle = describeForm, onSelect }: TemplateListProps) {
  const sortedQuery = { ...query, data: query.data && [...query.data].sort(compareKinds) };
  return (
    <PagedList
      {...useNameSearch(sortedQuery, 'Search forms')}
      getKey={(template) => template.id}
      renderItem={(template) => (
        <ListRow
          title={template.name}
          subtitle={getSubtitle(template)}
          {...getFormIcon(template.kind, template.name)}
          onPress={() => onSelect(template)}
        />
      )}
      empty={{
        icon: 'document-text-outline',
        title: 'No forms yet',
        message: 'Forms show here once they are added in the model centre.',
      }}
    />
  );
}
