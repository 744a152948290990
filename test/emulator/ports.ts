import { once } from "node:events";
import { connect } from "node:net";
import { HOST } from "./addresses";

export async function isPortInUse(port: number, host = HOST): Promise<boolean> {
  const socket = connect(port, host);
  try {
    await once(socket, "connect");
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function assertPortsFree(
  ports: Record<string, number>,
): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if ((await isPortInUse(port)) || (await isPortInUse(port, "localhost")))
      throw new Error(
        `Port ${port} (${name}) is in use. Stop the program that holds it.`,
      );
  }
}
