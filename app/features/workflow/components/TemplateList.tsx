import type { FormTemplate } from '../../../api/schema';
import { ListRow, PagedList, type ListQuery } from '../../../components';
import { useNameSearch } from '../../../hooks';
import { getFormIcon } from '../formIcons';
import { KIND_DESCRIPTIONS, KINDS } from '../kinds';

interface TemplateListProps {
  query: ListQuery<FormTemplate>;
  getSubtitle?: (template: FormTemplate) => string;
  onSelect: (template: FormTemplate) => void;
}

const KIND_ORDER = Object.keys(KINDS);

function compareKinds(first: FormTemplate, second: FormTemplate): number {
  return KIND_ORDER.indexOf(first.kind) - KIND_ORDER.indexOf(second.kind);
}

function describeQuestions({ kind, fields }: FormTemplate): string {
  const labels = fields.slice(0, 3).map(({ label }) => label);
  return KIND_DESCRIPTIONS[kind] ?? labels.join(', ');
}

/** A searchable list of forms, grouped by kind. Its `Screen` is not scrollable. */
export function TemplateList({
  query,
  getSubtitle = describeQuestions,
  onSelect,
}: TemplateListProps) {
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
        message: 'An admin adds forms in the model centre.',
      }}
    />
  );
}
