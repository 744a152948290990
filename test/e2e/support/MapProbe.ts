import { expect, type Page } from "@playwright/test";
import type { LatLon } from "@/domain/geo/position";

/** Reads and touches the map that is on screen. */
export class MapProbe {
  constructor(private readonly page: Page) {}

  async waitUntilIdle() {
    await this.page.waitForFunction(() => {
      const map = window.simulator.findVisibleMap();
      return map?.loaded() && !map.isMoving();
    });
  }

  /** The properties of the features that a layer has really drawn. */
  listDrawn(layerId: string) {
    return this.page.evaluate(
      (id) =>
        window.simulator
          .findVisibleMap()
          ?.queryRenderedFeatures({ layers: [id] })
          .map(({ properties }) => properties),
      layerId,
    );
  }

  expectDrawn(layerId: string, properties: Record<string, unknown> = {}) {
    return expect
      .poll(async () => (await this.listDrawn(layerId)) ?? [])
      .toContainEqual(expect.objectContaining(properties));
  }

  expectNothingDrawn(layerId: string) {
    return expect.poll(() => this.listDrawn(layerId)).toEqual([]);
  }

  async jumpTo({ lat, lon }: LatLon, zoom: number) {
    await this.waitUntilIdle();
    await this.page.evaluate(
      (camera) => void window.simulator.findVisibleMap()?.jumpTo(camera),
      { center: { lat, lon }, zoom },
    );
    await this.waitUntilIdle();
  }

  /** Points are in pixels from the map's top left corner. */
  async tapPoints(...points: [x: number, y: number][]) {
    await this.waitUntilIdle();
    for (const [x, y] of points)
      await this.page
        .locator("canvas:visible")
        .last()
        .click({ position: { x, y } });
  }

  async tapPosition({ lat, lon }: LatLon) {
    await this.waitUntilIdle();
    const point = await this.page.evaluate(
      (position) => ({
        ...window.simulator.findVisibleMap()?.project(position),
      }),
      { lat, lon },
    );
    await this.tapPoints([point.x ?? NaN, point.y ?? NaN]);
  }
}
