import type { ShiftTemplate } from '../../../api/schema';
import { ListRow, type ListRowProps } from '../../../components';
import { describeTemplate, getTemplateIcon } from '../shiftHours';

interface TemplateRowProps extends Pick<ListRowProps, 'trailing' | 'onPress'> {
  template: ShiftTemplate;
}

/** A shift template's name, hours and site. */
export function TemplateRow({ template, ...row }: TemplateRowProps) {
  return (
    <ListRow
      {...row}
      title={template.name}
      subtitle={describeTemplate(template)}
      {...getTemplateIcon(template)}
    />
  );
}
