import { useStableCallback } from '../../../hooks';
import type { KindFormProps } from '../kindDefinition';
import { KINDS } from '../kinds';
import type { FormShape } from './content';
import { CustomField } from './CustomField';

interface RequestFieldsProps {
  shape: FormShape;
  bindings: KindFormProps;
}

/** The built-in fields of the form's kind, then its custom fields. */
export function RequestFields({ shape, bindings }: RequestFieldsProps) {
  const { Fields } = KINDS[shape.kind];
  const { bindValue, labels } = bindings;
  const handleChange = useStableCallback((key: string, value: unknown) =>
    bindValue(key).onChange(value),
  );
  const handleBlur = useStableCallback((key: string) => bindValue(key).onBlur?.());

  return (
    <>
      {Fields && <Fields {...bindings} />}
      {shape.fields.map((field) => {
        const { value, error } = bindValue(field.key);
        return (
          <CustomField
            key={field.key}
            field={field}
            value={value}
            valueLabel={typeof value === 'string' ? labels?.[value] : undefined}
            error={error}
            onChange={handleChange}
            onBlur={handleBlur}
          />
        );
      })}
    </>
  );
}
