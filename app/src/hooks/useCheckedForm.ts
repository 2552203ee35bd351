import { check } from '@home-care-crm/core/common/validation';
import {
  get,
  set,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { Schema } from 'yup';
import { say } from '../i18n/language';
import { problemOf } from '../utils/problems';

interface Options<Values> {
  schema: Schema<Values>;
  defaults: NoInfer<DefaultValues<Values>>;
  /** Gets the tidied values. What it throws is shown beside its field, or else as `failure`. */
  onSubmit: (values: Values) => unknown;
}

export interface CheckedForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submit: () => void;
  submitting: boolean;
  failure: string | undefined;
}

function resolverFor<Values extends FieldValues>(schema: Schema<Values>): Resolver<Values> {
  return typed => {
    const { value, problems } = check(schema, typed);
    if (!problems) return { values: value, errors: {} };
    const errors = {};
    for (const [path, phrase] of Object.entries(problems)) {
      set(errors, path, { type: 'check', message: say(phrase) });
    }
    return { values: {}, errors };
  };
}

/** A form checked by the same schema as the server's route. */
export function useCheckedForm<Values extends FieldValues>({
  schema,
  defaults,
  onSubmit,
}: Options<Values>): CheckedForm<Values> {
  const form = useForm<Values>({ defaultValues: defaults, resolver: resolverFor(schema) });
  const { isSubmitting, errors } = form.formState;

  const send = form.handleSubmit(async values => {
    try {
      await onSubmit(values);
    } catch (error) {
      const { message, fields } = problemOf(error);
      const own = Object.entries(fields).filter(([path]) => get(defaults, path) !== undefined);
      for (const [path, text] of own) form.setError(path as Path<Values>, { message: text });
      if (own.length === 0) form.setError('root', { message });
    }
  });

  return {
    ...form,
    submit: () => void (isSubmitting || send()),
    submitting: isSubmitting,
    failure: errors.root?.message,
  };
}
