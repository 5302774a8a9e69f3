/** A value, or the reason why the input does not give one. */
export type Result<Value, Problem> =
  | { ok: true; value: Value }
  | { ok: false; problem: Problem };

export const accept = <Value>(value: Value): Result<Value, never> => ({
  ok: true,
  value,
});

export const refuse = <const Problem>(
  problem: Problem,
): Result<never, Problem> => ({ ok: false, problem });

type ValuesOf<Results> = {
  [Key in keyof Results]: Extract<
    Results[Key],
    { ok: true; value: unknown }
  >['value'];
};
type ProblemsOf<Results> = {
  [Key in keyof Results]?: Extract<
    Results[Key],
    { ok: false; problem: unknown }
  >['problem'];
};

/** All the values by name or, if any is refused, all the problems by name. */
export function acceptAll<
  Results extends Record<string, Result<unknown, unknown>>,
>(results: Results): Result<ValuesOf<Results>, ProblemsOf<Results>> {
  const values: Record<string, unknown> = {};
  const problems: Record<string, unknown> = {};
  for (const [name, result] of Object.entries(results)) {
    if (result.ok) {
      values[name] = result.value;
    } else {
      problems[name] = result.problem;
    }
  }
  return Object.keys(problems).length === 0
    ? accept(values as ValuesOf<Results>)
    : refuse(problems as ProblemsOf<Results>);
}
