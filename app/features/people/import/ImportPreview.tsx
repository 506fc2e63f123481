import type { ImportAction, ImportProblem, MemberImport } from '../../../api/schema';
import {
  Avatar,
  Badge,
  Card,
  ListRow,
  Notice,
  PagedList,
  Text,
  TotalTiles,
} from '../../../components';
import type { StatusStyle } from '../../../theme';
import { formatCount, formatNumber } from '../../../utils/format';
import { joinParts } from '../../../utils/text';
import type { ImportState } from './useMemberImport';

const ACTIONS: Record<ImportAction, StatusStyle> = {
  create: { label: 'New', tone: 'green' },
  update: { label: 'Changed', tone: 'blue' },
  unchanged: { label: 'Unchanged', tone: 'grey' },
};

const createListQuery = <Item,>(data: Item[]) => ({
  data,
  error: null,
  refetch: () => Promise.resolve(),
});

function describeLocation({ row_number, column }: ImportProblem): string {
  return joinParts(row_number ? `Row ${row_number}` : null, column) || 'The whole file';
}

function ImportTotals({ result }: { result: MemberImport }) {
  const totals = [
    { ...ACTIONS.create, count: result.created_count },
    { ...ACTIONS.update, count: result.updated_count },
    { ...ACTIONS.unchanged, count: result.unchanged_count },
  ];
  return <TotalTiles totals={totals} />;
}

function ImportSummary({ file, result }: ImportState) {
  const { problem_count, problems, rows, ignored_columns } = result;
  const hasProblems = problem_count > 0;
  const listedCount = hasProblems ? problems.length : rows.length;
  const totalCount =
    problem_count || result.created_count + result.updated_count + result.unchanged_count;
  return (
    <>
      <Card className="gap-3">
        <Text variant="section" numberOfLines={2}>
          {file.name}
        </Text>
        {hasProblems ? (
          <Notice
            tone="red"
            message={`${formatCount(problem_count, 'problem')} to fix. Nothing was imported. Correct the file and choose it again.`}
          />
        ) : (
          <ImportTotals result={result} />
        )}
      </Card>
      {ignored_columns.length > 0 && (
        <Notice
          tone="amber"
          message={`These columns are not imported: ${ignored_columns.join(', ')}.`}
        />
      )}
      {listedCount < totalCount && (
        <Text variant="secondary">{`The first ${formatNumber(listedCount)} of ${formatNumber(totalCount)} are listed.`}</Text>
      )}
    </>
  );
}

/** The problems of a file, or else what importing it would do to each row. */
export function ImportPreview(state: ImportState) {
  const { problem_count, problems, rows } = state.result;
  const listProps = {
    header: <ImportSummary {...state} />,
    empty: {
      icon: 'grid-outline',
      title: 'Nobody in this file',
      message: 'Add one row for each person, under the headings.',
    },
  } as const;

  if (problem_count > 0) {
    return (
      <PagedList
        {...listProps}
        query={createListQuery(problems.map((problem, index) => ({ problem, index })))}
        getKey={({ index }) => `problem-${index}`}
        renderItem={({ problem }) => (
          <ListRow
            title={describeLocation(problem)}
            subtitle={problem.message}
            icon="alert"
            tone="red"
          />
        )}
      />
    );
  }
  return (
    <PagedList
      {...listProps}
      query={createListQuery(rows)}
      getKey={({ row_number }) => String(row_number)}
      renderItem={({ name, email, action, changed_columns }) => (
        <ListRow
          title={name}
          subtitle={action === 'update' ? changed_columns.join(', ') : email}
          leading={<Avatar name={name} />}
          trailing={<Badge {...ACTIONS[action]} />}
        />
      )}
    />
  );
}
