import { Pressable } from 'react-native';

import {
  Field,
  Icon,
  ListCard,
  SegmentedControl,
  SelectField,
  Text,
  type FieldProps,
  type LabelProps,
} from '../../../components';
import { MemberField } from '../../organisation/components/MemberField';
import { ProjectField } from '../../projects/components/ProjectField';
import { CustomerField } from '../../sales/components/CustomerField';

/** What the input of every field type receives. */
export interface FieldInputProps extends FieldProps<unknown>, LabelProps {
  options: string[];
  isRequired: boolean;
  /** The name of `value`, if that is a stored id. */
  valueLabel?: string;
}

const NO_ANSWER = { value: '', label: 'No answer' };
const YES_NO_OPTIONS = [
  { value: 'true', label: 'Yes' },
  { value: 'false', label: 'No' },
];

/** The props of a field whose value is text. */
export function toTextProps({ value, onChange, onBlur, label, hint, error }: FieldInputProps) {
  return { value: typeof value === 'string' ? value : '', onChange, onBlur, label, hint, error };
}

/** One of the field's options. */
export function ChoiceInput(props: FieldInputProps) {
  const options = props.options.map((option) => ({ value: option, label: option }));
  return (
    <SelectField
      {...toTextProps(props)}
      options={props.isRequired ? options : [...options, NO_ANSWER]}
    />
  );
}

/** Any of the field's options, as check boxes. */
export function MultipleChoiceInput({ value, onChange, options, ...field }: FieldInputProps) {
  const isChecked = (option: string) => Array.isArray(value) && value.includes(option);
  const toggleOption = (toggled: string) =>
    onChange(options.filter((option) => isChecked(option) !== (option === toggled)));

  return (
    <Field {...field}>
      <ListCard>
        {options.map((option) => (
          <Pressable
            key={option}
            role="checkbox"
            aria-checked={isChecked(option)}
            onPress={() => toggleOption(option)}
            className="min-h-12 flex-row items-center gap-3 py-2 active:opacity-60"
          >
            <Icon
              name={isChecked(option) ? 'checkbox' : 'square-outline'}
              size={22}
              color={isChecked(option) ? 'blue' : 'muted'}
            />
            <Text className="flex-1">{option}</Text>
          </Pressable>
        ))}
      </ListCard>
    </Field>
  );
}

/** Yes or no. It is not a switch, because an unanswered field is neither. */
export function YesNoInput({ value, onChange, isRequired, ...field }: FieldInputProps) {
  return (
    <Field {...field}>
      <SegmentedControl
        options={isRequired ? YES_NO_OPTIONS : [...YES_NO_OPTIONS, NO_ANSWER]}
        value={typeof value === 'boolean' ? String(value) : ''}
        onChange={(answer) => onChange(answer === '' ? null : answer === 'true')}
      />
    </Field>
  );
}

/** A customer that the member may open. */
export function CustomerInput(props: FieldInputProps) {
  return (
    <CustomerField
      {...toTextProps(props)}
      valueLabel={props.valueLabel}
      noneLabel={props.isRequired ? undefined : 'No customer'}
    />
  );
}

/** A project that the member may open. */
export function ProjectInput(props: FieldInputProps) {
  return (
    <ProjectField
      {...toTextProps(props)}
      valueLabel={props.valueLabel}
      noneLabel={props.isRequired ? undefined : 'No project'}
    />
  );
}

/** An active member. */
export function MemberInput(props: FieldInputProps) {
  return (
    <MemberField
      {...toTextProps(props)}
      valueLabel={props.valueLabel}
      noneLabel={props.isRequired ? undefined : 'Nobody'}
    />
  );
}
