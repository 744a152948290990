import { httpsCallable, type Functions } from "firebase/functions";
import {
  omitUndefinedFields,
  OPERATION_SCHEMAS,
  type OperationName,
} from "@/domain/api/operations";
import { RequestRefusedError, ServerUnreachableError } from "@/domain/errors";
import { MINUTE_MS, SECOND_MS } from "@/domain/time";
import { getFirebaseErrorCode } from "../firebase/errorCode";
import type { ServerApi } from "./ServerApi";

const DEFAULT_TIMEOUT_MS = 20 * SECOND_MS;
const TIMEOUTS_MS: Partial<Record<OperationName, number>> = {
  getServerTime: 10 * SECOND_MS,
  relayReadings: 40 * SECOND_MS,
  deleteOrg: 5 * MINUTE_MS,
  deleteAccountData: 5 * MINUTE_MS,
};

/** The codes that our functions throw, each with a message for users. */
const REFUSAL_CODES = [
  "functions/invalid-argument",
  "functions/permission-denied",
  "functions/failed-precondition",
];

function rethrowCallError(cause: unknown): never {
  if (
    cause instanceof Error &&
    REFUSAL_CODES.includes(getFirebaseErrorCode(cause))
  ) {
    // The SDK appends the HTTP status, as in " [400]".
    throw new RequestRefusedError(cause.message.replace(/ \[\d+\]$/, ""), {
      cause,
    });
  }
  throw new ServerUnreachableError({ cause });
}

export function createFirebaseApi(functions: Functions): ServerApi {
  return {
    async call(operation, input) {
      const callApi = httpsCallable(functions, "api", {
        timeout: TIMEOUTS_MS[operation] ?? DEFAULT_TIMEOUT_MS,
      });
      const { data } = await callApi(
        omitUndefinedFields({ operation, input }),
      ).catch(rethrowCallError);
      return OPERATION_SCHEMAS[operation].output.parse(data);
    },
  };
}
