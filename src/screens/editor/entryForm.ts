import type { Form } from '../../hooks/useForm';
import type { Entry } from '../../ledger/entry/entry';

/** The part of an operation's or a template's form that their shared fields use. */
export type EntryForm = Pick<Form<Entry>, 'values' | 'errors' | 'change' | 'busy'>;
