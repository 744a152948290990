import type {
  OperationInputs,
  OperationName,
  OperationOutputs,
} from "@/domain/api/operations";

export interface ServerApi {
  /** Rejects with `RequestRefusedError` or `ServerUnreachableError`. */
  call: <Name extends OperationName>(
    operation: Name,
    input: OperationInputs[Name],
  ) => Promise<OperationOutputs[Name]>;
}
