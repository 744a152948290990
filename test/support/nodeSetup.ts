import fc from "fast-check";

// Seeded, so that a property test fails the same way on every run.
fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 20_270_108) });

// Phones have this global, and the shapefile library expects it.
Object.assign(globalThis, { self: globalThis });
