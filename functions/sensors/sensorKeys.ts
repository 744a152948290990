import { createHash, randomBytes, timingSafeEqual } from "node:crypto";

/** A fast hash suffices: the secret is 192 random bits, not a password. */
function hashSecret(secret: string): string {
  return createHash("sha256").update(secret).digest("hex");
}

export function createSensorKey(sensorId: string): {
  token: string;
  keyHash: string;
} {
  const secret = randomBytes(24).toString("base64url");
  return { token: `${sensorId}.${secret}`, keyHash: hashSecret(secret) };
}

export function parseAuthorizationHeader(
  header = "",
): { sensorId: string; secret: string } | undefined {
  const [, sensorId, secret] =
    /^Bearer +([a-z0-9][\w-]{0,99})\.([\w-]{1,100})$/i.exec(header) ?? [];
  return sensorId && secret ? { sensorId, secret } : undefined;
}

export function matchesKeyHash(
  secret: string,
  keyHash: string | undefined,
): boolean {
  return (
    keyHash !== undefined &&
    timingSafeEqual(Buffer.from(hashSecret(secret)), Buffer.from(keyHash))
  );
}
