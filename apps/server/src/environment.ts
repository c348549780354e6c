import { ValidationError } from 'yup';

export type Environment = Record<string, string | undefined>;

/** A start-up failure that the operator can fix. Its message is printed without a stack trace. */
export class StartupError extends Error {}

interface EnvironmentSchema<Values> {
  validateSync(value: unknown, options: { abortEarly: false; stripUnknown: true }): Values;
}

/** Casts and validates environment variables. An empty variable counts as unset. */
export function parseEnvironment<Values>(
  schema: EnvironmentSchema<Values>,
  environment: Environment,
): Values {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  try {
    return schema.validateSync(variables, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    if (error instanceof ValidationError) {
      throw new StartupError(`Invalid configuration: ${error.errors.join('; ')}`);
    }
    throw error;
  }
}
