import { Hono } from "hono";
import { streamSSE } from "hono/streaming";
import { createEmitter } from "@/domain/emitter";

/** The local push vendor: the functions post here, and open apps listen. */
export function createPushHub() {
  const deliveries = createEmitter<{ userId: string; data: string }>();
  return new Hono()
    .post("/:userId", async ({ req, body }) => {
      deliveries.emit({ userId: req.param("userId"), data: await req.text() });
      return body(null, 204);
    })
    .get("/:userId", (context) =>
      streamSSE(context, async (stream) => {
        const unsubscribe = deliveries.subscribe(({ userId, data }) => {
          if (userId === context.req.param("userId"))
            void stream.writeSSE({ data });
        });
        await new Promise<void>((resolve) => stream.onAbort(resolve));
        unsubscribe();
      }),
    );
}
