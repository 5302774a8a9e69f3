import { mapValues } from 'es-toolkit/object';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Result } from '../../domain/result';
import type { Draft } from '../../review/draft';
import type { Problems } from '../../review/validation';

/** A form over a draft, which submits only what `validate` makes of it. */
export function useDraftForm<Valid>(
  defaultValues: Draft,
  validate: (draft: Draft) => Result<Valid, Problems>,
): UseFormReturn<Draft, unknown, Valid> {
  return useForm<Draft, unknown, Valid>({
    defaultValues,
    resolver(draft) {
      const result = validate(draft);
      return result.ok
        ? { values: result.value, errors: {} }
        : {
            values: {},
            errors: mapValues(result.problem, problem => ({
              type: String(problem),
            })),
          };
    },
  });
}
