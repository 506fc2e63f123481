import type { KindFormProps } from '../kindDefinition';
import { KINDS } from '../kinds';
import type { FormShape } from './content';
import { FIELD_TYPES } from './fieldTypes';

interface RequestFieldsProps {
  shape: FormShape;
  bindings: KindFormProps;
  /** The names of stored ids. */
  labels?: Record<string, string>;
}

/** The built-in fields of the form's kind, then its custom fields. */
export function RequestFields({ shape, bindings, labels = {} }: RequestFieldsProps) {
  const { Fields } = KINDS[shape.kind];
  return (
    <>
      {Fields && <Fields {...bindings} labels={labels} />}
      {shape.fields.map(({ key, label, type, required, options = [] }) => {
        const { Input } = FIELD_TYPES[type];
        return (
          <Input
            key={key}
            {...bindings.bindValue(key)}
            label={required ? label : `${label} (optional)`}
            isRequired={required}
            options={options}
            labels={labels}
          />
        );
      })}
    </>
  );
}
