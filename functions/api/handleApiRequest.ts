import { HttpsError, type CallableRequest } from "firebase-functions/v2/https";
import type { z } from "zod";
import {
  apiRequestSchema,
  omitUndefinedFields,
  OPERATION_SCHEMAS,
  type OperationName,
} from "@/domain/api/operations";
import { SECOND_MS } from "@/domain/time";
import { deleteAccountData } from "../accounts/accountOperations";
import * as collaborationOperations from "../orgs/collaborationOperations";
import * as memberOperations from "../orgs/memberOperations";
import * as orgOperations from "../orgs/orgOperations";
import { setSensorPublic } from "../sensors/publishing";
import * as sensorOperations from "../sensors/sensorOperations";
import type { ServerContext } from "../ServerContext";
import type { CallContext, Operation } from "./access";

const OPERATIONS: { [Name in OperationName]: Operation<Name> } = {
  getServerTime: ({ getTime }) => Promise.resolve({ now: getTime() }),
  ...orgOperations,
  ...memberOperations,
  ...collaborationOperations,
  ...sensorOperations,
  setSensorPublic,
  deleteAccountData,
};

function parseArgument<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success)
    throw new HttpsError(
      "invalid-argument",
      result.error.issues[0]?.message ?? "Invalid request.",
    );
  return result.data;
}

export async function runOperation<Name extends OperationName>(
  context: CallContext,
  operation: Name,
  input: unknown,
): Promise<unknown> {
  const output = await OPERATIONS[operation](
    context,
    parseArgument(OPERATION_SCHEMAS[operation].input, input),
  );
  return omitUndefinedFields(output ?? {});
}

export function handleApiRequest(
  context: ServerContext,
  { auth, data }: CallableRequest<unknown>,
): Promise<unknown> {
  if (!auth) throw new HttpsError("unauthenticated", "Sign in first.");
  const { operation, input } = parseArgument(apiRequestSchema, data);
  return runOperation(
    {
      ...context,
      userId: auth.uid,
      authenticatedAt: auth.token.auth_time * SECOND_MS,
    },
    operation,
    input,
  );
}
