// The typed error of every rule: what is wrong, in words the screens can translate, and at which field.
import type { TextKey, TextParams } from '../locales/keys';

export interface Problem {
  readonly text: TextKey;
  readonly params?: TextParams;
  readonly field?: string;
  /** Where in a file the problem is, such as `operations[12].amount`. */
  readonly place?: string;
}

export class Refusal extends Error {
  readonly problems: readonly Problem[];

  constructor(problems: readonly Problem[]) {
    super(problems.map(({ place, field, text }) => [place, field, text].filter(Boolean).join(': ')).join('; '));
    this.problems = problems;
  }
}

export function refuse(text: TextKey, params?: TextParams, field?: string): never {
  throw new Refusal([{ text, params, field }]);
}

/** Runs `check`, and hands a refusal to `otherwise`. Any other error is a fault and passes through. */
export function onRefusal<T, U>(check: () => T, otherwise: (problems: readonly Problem[]) => U): T | U {
  try {
    return check();
  } catch (error) {
    if (error instanceof Refusal) return otherwise(error.problems);
    throw error;
  }
}

/** The value, or undefined where it is refused: for previews of what is still being typed. */
export function attempt<T>(check: () => T): T | undefined {
  return onRefusal(check, () => undefined);
}

/** Runs every field's check, so that a form shows all its errors at once. */
export function checkFields<T extends object>(checks: { [Field in keyof T]: () => T[Field] }): T {
  const found: Problem[] = [];
  const values = Object.entries<() => unknown>(checks).map(([field, check]) => [
    field,
    onRefusal(check, (problems) => found.push(...problems.map((each) => ({ ...each, field: each.field ?? field })))),
  ]);
  if (found.length > 0) throw new Refusal(found);
  return Object.fromEntries(values) as T;
}
