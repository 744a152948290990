import { z } from "zod";
import { sensorThresholdsSchema } from "../alerts/thresholds";
import { sharedLayersSchema } from "../orgs/collaboration";
import { roleSchema } from "../orgs/org";
import { orgCodeSchema } from "../orgs/orgCode";
import { readingBlockSchema } from "../readings/history";
import { idSchema, nameSchema, timestampSchema } from "../schemas";
import { sensorSchema } from "../sensors/sensor";
import { sensorCommandSchema } from "../sensors/sensorCommand";

const MAX_RELAY_LENGTH = 200_000;

const empty = z.object({});
const memberInput = z.object({ userId: idSchema });
const sensorInput = z.object({ sensorId: idSchema });
const partnerInput = z.object({ partnerOrgId: idSchema });

/** The contract between the app and the `api` callable. */
const OPERATIONS = {
  getServerTime: { input: empty, output: z.object({ now: timestampSchema }) },

  createOrg: {
    input: z.object({ name: nameSchema, displayName: nameSchema }),
    output: empty,
  },
  joinOrg: {
    input: z.object({ code: orgCodeSchema, displayName: nameSchema }),
    output: empty,
  },
  leaveOrg: { input: empty, output: empty },
  deleteOrg: { input: empty, output: empty },
  rotateCode: {
    input: z.object({ kind: z.enum(["inviteCode", "partnerCode"]) }),
    output: empty,
  },
  approveMember: { input: memberInput, output: empty },
  updateMember: {
    input: memberInput.extend({
      role: roleSchema.optional(),
      deviceRights: z.boolean().optional(),
    }),
    output: empty,
  },
  removeMember: { input: memberInput, output: empty },
  deleteAccountData: { input: empty, output: empty },

  requestCollaboration: {
    input: z.object({ code: orgCodeSchema, layers: sharedLayersSchema }),
    output: empty,
  },
  setSharedLayers: {
    input: partnerInput.extend({ layers: sharedLayersSchema }),
    output: empty,
  },
  /** `layers` is what the admin was shown, so that a changed proposal is not accepted unseen. */
  acceptProposal: {
    input: partnerInput.extend({ layers: sharedLayersSchema }),
    output: empty,
  },
  dropProposal: { input: partnerInput, output: empty },
  revokeCollaboration: { input: partnerInput, output: empty },

  applySensorCommand: {
    input: z.object({ orgId: idSchema, command: sensorCommandSchema }),
    output: z.object({
      sensor: sensorSchema.optional(),
      thresholds: sensorThresholdsSchema.optional(),
    }),
  },
  relayReadings: {
    input: sensorInput.extend({
      writerId: idSchema,
      block: readingBlockSchema.extend({
        rows: z.string().max(MAX_RELAY_LENGTH),
      }),
    }),
    output: empty,
  },
  issueSensorKey: {
    input: sensorInput,
    output: z.object({ ingestUrl: z.string(), token: z.string() }),
  },
  setSensorPublic: {
    input: sensorInput.extend({ isPublic: z.boolean() }),
    output: empty,
  },
};

export type OperationName = keyof typeof OPERATIONS;
export type OperationInputs = {
  [Name in OperationName]: z.infer<(typeof OPERATIONS)[Name]["input"]>;
};
export type OperationOutputs = {
  [Name in OperationName]: z.infer<(typeof OPERATIONS)[Name]["output"]>;
};

export const OPERATION_SCHEMAS: {
  [Name in OperationName]: {
    input: z.ZodType<OperationInputs[Name]>;
    output: z.ZodType<OperationOutputs[Name]>;
  };
} = OPERATIONS;

export const apiRequestSchema = z.object({
  operation: z.enum(Object.keys(OPERATIONS) as OperationName[]),
  input: z.unknown(),
});

/** The callable protocol turns an undefined field into null, which the schemas reject. */
export function omitUndefinedFields(value: object): unknown {
  return JSON.parse(JSON.stringify(value));
}
