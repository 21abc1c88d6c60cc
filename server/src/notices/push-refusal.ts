/** A push service's refusal. The log keeps its `status` and `code`. */
export class PushRefusal extends Error {
  readonly status?: number;
  readonly code?: string;

  constructor(status?: number, code?: string, cause?: Error) {
    super('The push service did not take the notice', { cause });
    this.status = status;
    this.code = code;
  }
}
