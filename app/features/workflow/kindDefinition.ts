import type { ComponentType } from 'react';

import type { ExpenseItemInput, Request, RequestDetail, RequestPreview } from '../../api/schema';
import type { FieldProps, IconName } from '../../components';
import type { Tone } from '../../theme';
import type { ZonedFormat } from '../../utils/dates';
import type { Money } from '../../utils/money';

/** Values by field key. Blank text, null and empty lists are left out of what is sent. */
export type RequestData = Record<string, unknown>;

/** What a request holds, both in the form and on the wire. */
export interface RequestContent {
  data: RequestData;
  items: ExpenseItemInput[];
}

/** The organisation's formatters, for the functions of a kind, which cannot call hooks. */
export interface KindContext {
  format: ZonedFormat;
  money: Money;
}

/** What the request form passes to a kind's `Fields` and `Footer`. */
export interface KindFormProps {
  content: RequestContent;
  /** The server's answer for the content: day count, balances, duplicates. It lags the input. */
  preview?: RequestPreview;
  /** The names of stored or prefilled ids. */
  labels?: Record<string, string>;
  /** Binds `data[key]` as text, which also serves dates, times and ids. Missing is ''. */
  bindText: (key: string) => FieldProps<string>;
  /** Binds `data[key]` of any other type. */
  bindValue: (key: string) => FieldProps<unknown>;
  bindItems: () => FieldProps<ExpenseItemInput[]> & {
    /** The last submission's errors by path, such as `items.3.amount_minor`. */
    nestedErrors: Record<string, string | undefined>;
  };
  /** Changes several keys of `data` at once. */
  updateData: (changes: RequestData) => void;
}

/** What Request Detail passes to a kind's components. */
export interface KindDetailProps {
  request: Request;
  detail: RequestDetail;
}

/** What a request kind adds to the app. The shared screens handle custom fields and approval. */
export interface KindDefinition {
  /** Names the kind in the model centre. */
  label: string;
  icon: IconName;
  tone: Tone;
  /** Defaults to "Submit". */
  submitLabel?: string;
  /** A list row's text. An own draft omits `subtitle`, as does an undated pending request. */
  summarise?: (request: Request) => { title: string; subtitle?: string };
  /** The initial values of the built-in fields, from stored or prefilled content, which can be empty. */
  getInitialContent?: (content: RequestContent, context: KindContext) => RequestContent;
  /** Messages by the key of a built-in field, or by `items`. */
  validate?: (content: RequestContent, context: KindContext) => Record<string, string | undefined>;
  /** Converts form values for a preview, draft or submission. The server drops unknown keys. */
  serialise?: (content: RequestContent, context: KindContext) => RequestContent;
  /** Starts the queries of `Fields` while the form itself is loading. It renders nothing. */
  Prefetch?: ComponentType<{ initialData: RequestData }>;
  /** The built-in fields, above the custom ones. */
  Fields?: ComponentType<KindFormProps>;
  /** Above the submit button, for example a claim's total. */
  Footer?: ComponentType<KindFormProps>;
  /** `DetailRow`s of the built-in fields, in the first card of Request Detail. */
  DetailRows?: ComponentType<KindDetailProps>;
  /** Cards and notices between the first card and the approval chain. */
  DetailSection?: ComponentType<KindDetailProps>;
  /** Whether the current step is an offer to `memberId`, who accepts or declines it. */
  isOfferTo?: (detail: RequestDetail, memberId: string) => boolean;
  /** Buttons in the footer of Request Detail. `hasActions` says whether any apply. */
  actions?: {
    hasActions: (detail: RequestDetail) => boolean;
    Buttons: ComponentType<KindDetailProps>;
  };
}

/** `data[key]` if it is text, otherwise ''. */
export function getText(data: RequestData, key: string): string {
  const value = data[key];
  return typeof value === 'string' ? value : '';
}
