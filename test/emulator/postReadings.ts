import { FUNCTIONS_URL } from "./addresses";

/** Posts to the ingest function as a Wi-Fi sensor does. */
export function postReadings(token: string, body: unknown): Promise<Response> {
  return fetch(`${FUNCTIONS_URL}/ingest`, {
    method: "POST",
    headers: {
      Authorization: `Bearer ${token}`,
      "Content-Type": "application/json",
    },
    body: JSON.stringify(body),
  });
}
