import { isMatch } from 'date-fns';
import type { ReactNode } from 'react';

import type { FieldType } from '../../../api/schema';
import { DateField, MoneyField, TextField, TimeField, type IconName } from '../../../components';
import { formatDate, formatTimeOfDay } from '../../../utils/dates';
import { formatNumber } from '../../../utils/format';
import { PhotoField, PhotoThumbnail } from '../../files';
import type { KindContext } from '../kindDefinition';
import {
  ChoiceInput,
  CustomerInput,
  MemberInput,
  MultipleChoiceInput,
  ProjectInput,
  toTextProps,
  YesNoInput,
  type FieldInputProps,
} from './fieldInputs';
import { MAX_NUMBER_DIGITS, parseNumber } from './parseNumber';

/** The value that the server stores for typed text, or the field's error. */
export interface ParsedText {
  value?: unknown;
  error?: string;
}

interface FieldTypeDefinition {
  /** Names the type in the model centre. */
  label: string;
  icon: IconName;
  hasOptions?: boolean;
  /** Set when `Input` itself cannot return to a blank value. */
  needsRemoveButton?: boolean;
  Input: (props: FieldInputProps) => ReactNode;
  /** Checks and converts text that is not blank. Without it, the value is sent as it is. */
  parse?: (text: string, context: KindContext) => ParsedText;
  /** The text to edit, for a type that stores a number. */
  toInputText?: (value: number, context: KindContext) => string;
  /** The value in Request Detail. Defaults to its text. */
  describe?: (value: unknown, context: KindContext, labels: Record<string, string>) => ReactNode;
}

export const MAX_TEXT_LENGTH = 200;
export const MAX_NOTE_LENGTH = 4000;

function createTextParser(maxLength: number) {
  return (text: string): ParsedText =>
    [...text].length > maxLength
      ? { error: `Use at most ${formatNumber(maxLength)} characters` }
      : { value: text };
}

function getLabel(id: unknown, _: KindContext, labels: Record<string, string>) {
  return labels[String(id)] ?? 'Not available';
}

/** How each type of custom field is entered, checked and shown. */
export const FIELD_TYPES: Record<FieldType, FieldTypeDefinition> = {
  text: {
    label: 'Short text',
    icon: 'text-outline',
    Input: (props) => <TextField {...toTextProps(props)} />,
    parse: createTextParser(MAX_TEXT_LENGTH),
  },
  multiline: {
    label: 'Long text',
    icon: 'reorder-four-outline',
    Input: (props) => <TextField {...toTextProps(props)} multiline />,
    parse: createTextParser(MAX_NOTE_LENGTH),
  },
  number: {
    label: 'Number',
    icon: 'calculator-outline',
    // The decimal pad of iOS has no minus sign. Android ignores this type and shows its keyboard.
    Input: (props) => <TextField {...toTextProps(props)} keyboardType="numbers-and-punctuation" />,
    parse: parseNumber,
    toInputText: String,
    describe: (value) => formatNumber(Number(value), MAX_NUMBER_DIGITS),
  },
  money: {
    label: 'Amount',
    icon: 'cash-outline',
    Input: (props) => <MoneyField {...toTextProps(props)} />,
    parse: (text, { money }) => {
      const { amountMinor, error } = money.parse(text);
      return { value: amountMinor, error };
    },
    toInputText: (amountMinor, { money }) => money.toInputText(amountMinor),
    describe: (value, { money }) => money.format(Number(value)),
  },
  date: {
    label: 'Date',
    icon: 'calendar-outline',
    needsRemoveButton: true,
    Input: (props) => <DateField {...toTextProps(props)} />,
    parse: (text) => (isMatch(text, 'yyyy-MM-dd') ? { value: text } : { error: 'Choose a date' }),
    describe: (value) => formatDate(String(value), 'full'),
  },
  time: {
    label: 'Time',
    icon: 'time-outline',
    needsRemoveButton: true,
    Input: (props) => <TimeField {...toTextProps(props)} />,
    describe: (value) => formatTimeOfDay(String(value)),
  },
  choice: {
    label: 'One choice',
    icon: 'radio-button-on-outline',
    hasOptions: true,
    Input: ChoiceInput,
  },
  multiple_choice: {
    label: 'Several choices',
    icon: 'checkbox-outline',
    hasOptions: true,
    Input: MultipleChoiceInput,
    describe: (value) => [value].flat().join(', '),
  },
  yes_no: {
    label: 'Yes or no',
    icon: 'toggle-outline',
    Input: YesNoInput,
    describe: (value) => (value ? 'Yes' : 'No'),
  },
  photo: {
    label: 'Photo',
    icon: 'camera-outline',
    Input: (props) => <PhotoField {...toTextProps(props)} />,
    describe: (value) => <PhotoThumbnail fileId={String(value)} label="Photo" size={72} />,
  },
  member: {
    label: 'Person',
    icon: 'person-outline',
    Input: MemberInput,
    describe: getLabel,
  },
  customer: {
    label: 'Customer',
    icon: 'business-outline',
    Input: CustomerInput,
    describe: getLabel,
  },
  project: { label: 'Project', icon: 'briefcase-outline', Input: ProjectInput, describe: getLabel },
};
