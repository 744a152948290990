import { randomBytes } from "node:crypto";
import { FieldValue, type Transaction } from "firebase-admin/firestore";
import { getNextVersion } from "@/domain/sync/versions";
import { runAsAdmin, type Operation } from "../api/access";
import type { ServerContext } from "../ServerContext";
import { requireOwnSensor } from "./requireOwnSensor";

export async function removePublicLink(
  { collections }: ServerContext,
  transaction: Transaction,
  sensorId: string,
): Promise<void> {
  const slugs = await transaction.get(
    collections.publicSlugs.where("sensorId", "==", sensorId),
  );
  for (const slug of slugs.docs) {
    transaction.delete(slug.ref);
    transaction.update(collections.orgs.doc(slug.data().orgId), {
      [`publicLinks.${sensorId}`]: FieldValue.delete(),
    });
  }
}

export const setSensorPublic: Operation<"setSensorPublic"> = (
  context,
  { sensorId, isPublic },
) =>
  runAsAdmin(context, async (transaction, admin) => {
    const { collections } = context;
    const reference = collections.sensors.doc(sensorId);
    const sensor = requireOwnSensor(
      admin,
      (await transaction.get(reference)).data(),
    );
    if (sensor.isPublic === isPublic) return;

    await removePublicLink(context, transaction, sensorId);
    transaction.update(reference, {
      isPublic,
      updatedAt: getNextVersion(sensor, context.getTime()),
    });
    if (!isPublic) return;
    const slug = randomBytes(12).toString("hex");
    transaction.create(collections.publicSlugs.doc(slug), {
      id: slug,
      orgId: sensor.orgId,
      sensorId,
    });
    transaction.update(collections.orgs.doc(sensor.orgId), {
      [`publicLinks.${sensorId}`]: `${context.getBaseUrl()}/publicSensor/${slug}`,
    });
  });
