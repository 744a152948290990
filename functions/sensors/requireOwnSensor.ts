import type { Membership } from "@/domain/orgs/org";
import type { Sensor } from "@/domain/sensors/sensor";
import { createDenial } from "../api/access";

/** Another organisation's sensor gets the same answer as a missing one. */
export function requireOwnSensor(
  membership: Membership,
  sensor: Sensor | undefined,
): Sensor {
  if (sensor?.orgId !== membership.orgId)
    throw createDenial("This sensor has been removed.");
  return sensor;
}
