import { createHash } from "node:crypto";
import type { Request } from "firebase-functions/v2/https";
import type { HttpResponse, ServerContext } from "../ServerContext";
import { PAGE_SCRIPT } from "./pageScript";
import { PAGE_STYLE } from "./pageStyle";
import { loadPublicSensor, toPublicJson } from "./publicSensor";
import { renderNotFoundPage, renderSensorPage } from "./renderPage";

const formatHashSource = (text: string) =>
  `'sha256-${createHash("sha256").update(text).digest("base64")}'`;

const HEADERS = {
  // A cached copy would outlive "make private", and would show old readings as new.
  "Cache-Control": "no-store",
  "Content-Security-Policy": `default-src 'none'; connect-src 'self'; img-src data:; script-src ${formatHashSource(PAGE_SCRIPT)}; style-src ${formatHashSource(PAGE_STYLE)}`,
  "Access-Control-Allow-Origin": "*",
  "Referrer-Policy": "no-referrer",
  "X-Content-Type-Options": "nosniff",
  "X-Robots-Tag": "noindex",
};

export async function handlePublicRequest(
  context: ServerContext,
  request: Request,
  response: HttpResponse,
): Promise<void> {
  const [, slug] = /\/([a-f0-9]{24})(\.json|\/)?$/.exec(request.path) ?? [];
  const sensor = slug ? await loadPublicSensor(context, slug) : undefined;
  response.set(HEADERS).status(sensor ? 200 : 404);
  if (request.path.endsWith(".json"))
    response.json(sensor ? toPublicJson(sensor) : { error: "not found" });
  else response.send(sensor ? renderSensorPage(sensor) : renderNotFoundPage());
}
