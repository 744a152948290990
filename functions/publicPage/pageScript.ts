import { STALE_AFTER_MS } from "@/domain/sensors/sensorStatus";
import { MINUTE_MS, SECOND_MS } from "@/domain/time";

/** Counts from the age that the server sent, so the viewer's own clock may be wrong. */
export const PAGE_SCRIPT = `
let loadedAt = Date.now();

function updateAge() {
  const main = document.querySelector("main");
  if (!main.dataset.ageMs) return;
  const ageMs = Number(main.dataset.ageMs) + Math.abs(Date.now() - loadedAt);
  if (ageMs > ${STALE_AFTER_MS}) main.classList.add("stale");
  const minutes = Math.floor(ageMs / ${MINUTE_MS});
  if (minutes >= 1 && minutes < 120) {
    document.querySelector("#age").textContent = minutes + " min ago";
  } else if (minutes >= 120) {
    document.querySelector("#age").textContent = Math.floor(minutes / 60) + " h ago";
  }
}

async function reloadContent() {
  if (document.hidden) return;
  const response = await fetch(location.href).catch(() => undefined);
  if (!response || (!response.ok && response.status !== 404)) return;
  const page = new DOMParser().parseFromString(await response.text(), "text/html");
  document.querySelector("main").replaceWith(page.querySelector("main"));
  document.title = page.title;
  loadedAt = Date.now();
}

setInterval(updateAge, ${SECOND_MS});
setInterval(reloadContent, ${MINUTE_MS});
document.addEventListener("visibilitychange", () => {
  updateAge();
  reloadContent();
});
`;
