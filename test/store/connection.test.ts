import { MINUTE_MS, SECOND_MS } from "@/domain/time";
import { selectConnectionStatus } from "@/store/sync/connectionSlice";
import { Simulation } from "../support/Simulation";

async function cutListenersOnly() {
  const simulation = new Simulation();
  const phone = await simulation.addPhone();
  jest
    .spyOn(phone.app.services.api, "call")
    .mockImplementation(async () => ({ now: simulation.now }));
  await phone.setLink("down", true);
  await simulation.advanceTime(2 * MINUTE_MS);
  return { simulation, phone };
}

test("answered pings do not count as contact while the listeners are down", async () => {
  const { phone } = await cutListenersOnly();
  expect(selectConnectionStatus(phone.state)).toBe("unreachable");
});

test("contact returns with the listeners", async () => {
  const { phone } = await cutListenersOnly();
  await phone.setLink("up");
  expect(selectConnectionStatus(phone.state)).toBe("connected");
});

test("a phone that wrongly reports no network connects within a minute", async () => {
  const simulation = new Simulation();
  const phone = await simulation.addPhone();
  await phone.setLink("up", false);
  await simulation.advanceTime(61 * SECOND_MS);
  expect(selectConnectionStatus(phone.state)).toBe("connected");
});
