/** Something that the connector will not or cannot do. Its message is for a person or a model to read. */
export class Refusal extends Error {}

export const errorCode = (error: unknown): string | undefined => (error as NodeJS.ErrnoException).code;

/** For `.catch`: a file that is not there is no failure. */
export function ignoreMissing(error: unknown): undefined {
  if (errorCode(error) !== 'ENOENT') throw error;
}
