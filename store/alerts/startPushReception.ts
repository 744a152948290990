import { noop } from "es-toolkit";
import type { PushMessage } from "@/domain/api/pushMessage";
import { combineUnsubscribes } from "@/domain/emitter";
import { logError } from "@/domain/errors";
import type { Unsubscribe } from "@/domain/types";
import type { OrgContext } from "../runtime/context";
import type { Replica } from "../sync/Replica";

/** A pushed alert enters the replica, so that it and the listener's copy are one alarm. */
export function startPushReception(
  { services: { push }, userId, orgId, getState }: OrgContext,
  replica: Replica,
): Unsubscribe {
  if (!push) return noop;

  function receiveMessage({ collection, record }: PushMessage) {
    // A push has a shortened timeline, so it must not replace the listener's copy of the same version.
    const isNewer =
      record.updatedAt >
      (getState().replica.records[collection][record.id]?.updatedAt ?? 0);
    if (isNewer && record.orgId === orgId)
      replica.receive(collection, [record]).catch(logError);
  }
  return combineUnsubscribes([
    push.onMessage(receiveMessage),
    push.onTap(receiveMessage),
    push.register(userId),
  ]);
}
