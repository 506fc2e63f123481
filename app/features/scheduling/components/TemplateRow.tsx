import type { ShiftTemplate } from '../../../api/schema';
import { ListRow, type ListRowProps } from '../../../components';
import { getTemplateIcon } from '../grid/shiftStyles';
import { describeTemplate } from '../shiftHours';

interface TemplateRowProps extends Pick<ListRowProps, 'trailing' | 'onPress'> {
  template: ShiftTemplate;
  /** Every template, which determines the tone of this one. */
  templates: ShiftTemplate[];
}

/** A shift template's name, hours and site. */
export function TemplateRow({ template, templates, ...row }: TemplateRowProps) {
  return (
    <ListRow
      {...row}
      title={template.name}
      subtitle={describeTemplate(template)}
      {...getTemplateIcon(template, templates)}
    />
  );
}
