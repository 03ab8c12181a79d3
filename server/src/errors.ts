import { type ErrorCode, type ErrorDetails, REFUSALS } from '@frutear/core/errors';

/** A request that the rules turn down. It becomes the API's error reply. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: ErrorDetails = {},
    message: string = REFUSALS[code][1],
  ) {
    super(message);
  }
}

export function invalidField(field: string, fault: string): Refusal {
  return new Refusal('invalid_request', { field }, `${field}: ${fault}`);
}

export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new Refusal('not_found');
  return row;
}

/** A fault that whoever runs the server or console can mend. Its message is all they need. */
export class OperatorError extends Error {}
