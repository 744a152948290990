import { decodeReadings } from "@/domain/readings/history";
import { listData } from "@/functions/collections";
import { createCrew, server, serverContext } from "../emulator/createCrew";
import { INCIDENT_CENTER } from "../support/records";

/** A new crew with one sensor, and readers for what the server stores about it. */
export async function createSensorFixture(name = "Barn") {
  const { collections } = serverContext;
  const crew = await createCrew();
  const { sensorId, token } = await server.pairSensor(crew.admin.id, {
    name,
    ...INCIDENT_CENTER,
  });
  return {
    ...crew,
    sensorId,
    token,
    readSensor: async () =>
      (await collections.sensors.doc(sensorId).get()).data(),
    readHistory: async () =>
      listData(await collections.openReadings(sensorId).get()).flatMap(
        decodeReadings,
      ),
    readAlerts: async () =>
      listData(
        await collections.alerts.where("sensorId", "==", sensorId).get(),
      ),
    async setPublic(isPublic: boolean) {
      await server.callAs(crew.admin.id, "setSensorPublic", {
        sensorId,
        isPublic,
      });
      return (await server.readOrgOf(crew.admin.id)).publicLinks[sensorId];
    },
  };
}
