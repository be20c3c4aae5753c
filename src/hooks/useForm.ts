// A form's state. The rules are the command's: its refusals become errors at the fields, which clear on correction.
import { useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { Cancelled } from '../ledger/pace';
import { Refusal } from '../ledger/refusal';
import { errorText, problemText } from '../services/texts';

export interface FieldBinding<T> {
  value: T;
  onChange: (value: T) => void;
  error?: string;
}

export interface Form<Values> {
  values: Values;
  /** `form` holds what belongs to no field, such as a failed save. */
  errors: Partial<Record<keyof Values | 'form', string>>;
  /** Whether anything differs from what the form opened with. */
  dirty: boolean;
  busy: boolean;
  change: (edits: Partial<Values>) => void;
  bind: <Field extends keyof Values>(field: Field) => FieldBinding<Values[Field]>;
  /** Runs `save` unless it is running already, so that a double tap saves once. */
  submit: (save: (values: Values) => Promise<unknown>) => Promise<void>;
}

export function useForm<Values extends object>(initial: Values | (() => Values)): Form<Values> {
  const [opened] = useState(initial);
  const [values, setValues] = useState(opened);
  const [errors, setErrors] = useState<Record<string, string>>({});
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  const change = (edits: Partial<Values>): void => {
    setValues((present) => ({ ...present, ...edits }));
    setErrors((shown) =>
      Object.fromEntries(Object.entries(shown).filter(([field]) => field !== 'form' && !(field in edits))),
    );
  };

  const submit: Form<Values>['submit'] = async (save) => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setErrors({});
    try {
      await save(values);
    } catch (error) {
      if (error instanceof Refusal) {
        const placeOf = (field = ''): string => (field in values ? field : 'form');
        setErrors(Object.fromEntries(error.problems.map((problem) => [placeOf(problem.field), problemText(problem)])));
      } else if (!(error instanceof Cancelled)) setErrors({ form: errorText(error) });
    }
    running.current = false;
    setBusy(false);
  };

  return {
    values,
    errors: errors as Form<Values>['errors'],
    dirty: !shallow(values, opened),
    busy,
    change,
    bind: (field) => ({
      value: values[field],
      onChange: (value) => change({ [field]: value } as unknown as Partial<Values>),
      error: errors[field as string],
    }),
    submit,
  };
}
