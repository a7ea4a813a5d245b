import type { Page } from "@playwright/test";

import { expectAccessible } from "./support/access";
import { expect, test } from "./support/fixtures";
import {
  doubleTap,
  drawnNode,
  drawnNodes,
  kindChip,
  mapAtRest,
  nodeCard,
  nodeLabel,
  pinch,
  slide,
  type Point,
} from "./support/graph";
import { button, cards, openTab, shown, writeNote } from "./support/steps";

const distance = (one: Point, other: Point) => Math.hypot(one.x - other.x, one.y - other.y);
const moved = ({ x, y }: Point, right: number, down: number) => ({ x: x + right, y: y + down });
const count = (page: Page) => shown(page, /^\d+ of \d+ shown$/);
const rows = (page: Page) => page.getByTestId("node-row").filter({ visible: true });

// Left of the controls, where a fitted map has no node.
const CORNER = { x: 12, y: 750 };

async function openGraph(page: Page) {
  await openTab(page, "Graph");
  await mapAtRest(page);
}

/** Three notes and three tags: garden has four links, beans three and shed one. */
async function openGarden(page: Page) {
  await writeNote(page, "#garden #beans", "sowing");
  await writeNote(page, "#garden #beans", "picking");
  await writeNote(page, "#garden #shed", "painting");
  await openGraph(page);
}

async function tapNode(page: Page, name: string) {
  const { x, y } = await drawnNode(page, name);
  await page.touchscreen.tap(x, y);
  await expect(nodeCard(page).getByRole("heading")).toHaveText(name);
}

test("check 8: lisbon joins three notes in the graph, and stays off the one it was removed from", async ({
  page,
}) => {
  await writeNote(page, "We flew to Lisbon at dawn.");
  await openTab(page, "Graph");
  await expect(shown(page, "Nothing to connect yet")).toBeVisible();
  await expectAccessible(page, "graph-empty");

  await openTab(page, "Timeline");
  await writeNote(page, "It rained all day in Lisbon.");
  await writeNote(page, "I would like to live in Lisbon.");
  await expect(cards(page).getByText("lisbon", { exact: true })).toHaveCount(3);
  await openGraph(page);
  await expect(count(page)).toHaveText("4 of 4 shown");
  await tapNode(page, "Lisbon");
  await expect(nodeCard(page)).toContainText("Tag · Place · 3 links");

  await button(nodeCard(page), "We flew to Lisbon at dawn.").click();
  await expect(nodeCard(page)).toContainText("1 link");
  await button(nodeCard(page), "Open").click();
  await button(page, "Remove tag lisbon").click();
  await button(page, "Re-run tagging").click();
  await expect(button(page, "Re-run tagging")).toBeEnabled();
  await expect(button(page, "Tag lisbon")).toBeHidden();

  await button(page, "Back").click();
  await expect(nodeCard(page)).toContainText("0 links");
  await button(nodeCard(page), "Close").click();
  await button(page, "Fit to screen").click();
  await tapNode(page, "Lisbon");
  await expect(nodeCard(page)).toContainText("2 links");
  await button(nodeCard(page), "Open").click();
  await expect(cards(page)).toHaveCount(2);

  await cards(page).filter({ hasText: "rained" }).click();
  await button(page, "Show in graph").click();
  await expect(nodeCard(page).getByRole("heading")).toHaveText("It rained all day in Lisbon.");
});

test("the camera follows a pinch, a pan, a double tap, the wheel, the buttons and a rotation", async ({
  page,
}) => {
  await openGarden(page);
  const look = async () => {
    const [garden, beans] = await drawnNodes(page, ["garden", "beans"]);
    return { garden, beans, span: distance(garden, beans) };
  };
  const fitted = await look();

  await pinch(page, fitted.garden, 120, 60);
  const pinched = await look();
  expect(pinched.span).toBeLessThan(fitted.span * 0.7);
  expect(distance(pinched.garden, fitted.garden)).toBeLessThan(8);

  await page.mouse.move(pinched.garden.x, pinched.garden.y);
  await page.mouse.wheel(0, -150);
  const wheeled = await look();
  expect(wheeled.span / pinched.span).toBeCloseTo(Math.SQRT2, 1);
  expect(distance(wheeled.garden, pinched.garden)).toBeLessThan(3);

  let held = wheeled;
  const beforeLifting = async () => void (held = await look());
  await slide(page, [[CORNER, moved(CORNER, 0, -80)]], { beforeLifting });
  expect(distance(held.garden, moved(wheeled.garden, 0, -80))).toBeLessThan(20);

  await button(page, "Fit to screen").click();
  expect(distance((await look()).garden, fitted.garden)).toBeLessThan(2);
  await button(page, "Zoom in").click();
  await button(page, "Zoom out").click({ clickCount: 2 });
  const distant = await look();
  expect(distant.span / fitted.span).toBeCloseTo(1 / 1.6, 1);

  const { beans } = distant;
  await doubleTap(
    page,
    moved(beans, (distant.garden.x - beans.x) / 2, (distant.garden.y - beans.y) / 2),
  );
  expect((await look()).span / distant.span).toBeGreaterThan(1.8);

  await button(page, "Fit to screen").click();
  await page.setViewportSize({ width: 760, height: 480 });
  const controls = button(page, "Fit to screen");
  for (const name of ["beans", "shed"]) {
    expect((await drawnNode(page, name)).y).toBeLessThan((await controls.boundingBox())!.y);
  }
});

test("graph: a tap 10 dp off a small node that slides 3 dp selects it; a dragged node stays pinned after a reload", async ({
  page,
}) => {
  await openGarden(page);
  const note = await drawnNode(page, "painting", "memory");
  const touch = moved(note, (note.radius + 10) * Math.SQRT1_2, (note.radius + 10) * Math.SQRT1_2);
  await slide(page, [[touch, moved(touch, 3, 0)]], { steps: 1 });
  await expect(nodeCard(page).getByRole("heading")).toHaveText("painting");
  await expect(page.getByTestId("node-label")).toHaveText(["painting", "garden", "shed"]);
  await expectAccessible(page, "graph-card");
  await page.touchscreen.tap(380, 160);
  await expect(nodeCard(page)).toBeHidden();

  await button(page, "Fit to screen").click();
  const neighbour = await drawnNode(page, "painting", "memory");
  const target = { x: 50, y: 200 };
  await slide(page, [[await drawnNode(page, "shed"), target]]);
  expect(distance(await drawnNode(page, "shed"), target)).toBeLessThan(2);
  expect(distance(await drawnNode(page, "painting", "memory"), neighbour)).toBeGreaterThan(5);

  await button(page, "Fit to screen").click();
  const places = () => drawnNodes(page, ["shed", "beans"]);
  const before = await places();
  await page.reload();
  await openGraph(page);
  (await places()).forEach((place, at) => expect(distance(place, before[at])).toBeLessThan(1));

  await tapNode(page, "shed");
  await expect(nodeCard(page)).toContainText("Pinned");
  await button(nodeCard(page), "Release").click();
  await expect(nodeCard(page)).not.toContainText("Pinned");
});

test("filters, focus, find and the list choose what is shown, and nodes keep their places", async ({
  page,
}) => {
  await openGarden(page);
  await expect(count(page)).toHaveText("6 of 6 shown");
  await expectAccessible(page, "graph");
  const garden = await drawnNode(page, "garden");

  await kindChip(page, "Memories").tap();
  await expect(count(page)).toHaveText("3 of 6 shown");
  await button(page, "Raise the minimum links").tap();
  await button(page, "Raise the minimum links").tap();
  await expect(count(page)).toHaveText("2 of 6 shown");
  await expect(nodeLabel(page, "shed")).toBeHidden();
  expect(distance(await drawnNode(page, "garden"), garden)).toBeLessThan(1);

  await kindChip(page, "Tags").tap();
  await expect(shown(page, "Nothing shown")).toBeVisible();
  await expectAccessible(page, "graph-nothing-shown");
  await button(page, "Reset filters").tap();
  await expect(count(page)).toHaveText("6 of 6 shown");

  await button(page, "Find in graph").tap();
  await page.getByRole("textbox", { name: "Find by name" }).fill("SHE");
  await expect(rows(page)).toHaveCount(1);
  await rows(page).tap();
  await expect(nodeCard(page).getByRole("heading")).toHaveText("shed");
  expect(Math.abs((await drawnNode(page, "shed")).x - 195)).toBeLessThan(2);

  await button(nodeCard(page), "Focus").tap();
  await expect(count(page)).toHaveText("2 of 6 shown");
  await page.getByRole("radio", { name: "2 hops" }).tap();
  await expect(count(page)).toHaveText("3 of 6 shown");
  await expectAccessible(page, "graph-focus");
  await button(page, "Around shed: leave focus").tap();

  await button(page, "Show as a list").tap();
  await expect(rows(page)).toHaveCount(6);
  await expectAccessible(page, "graph-list");
  await button(page, "garden, Tag, 4 links").tap();
  await expect(nodeCard(page).getByRole("button")).toContainText([
    "beans",
    "painting",
    "picking",
    "sowing",
  ]);
});

test("a graph of over 300 nodes opens on its best linked names, and has labels only while 300 or fewer are in view", async ({
  page,
}) => {
  for (const prefix of ["k", "m", "n", "p"]) {
    const rareTags = Array.from({ length: 80 }, (_, at) => `#${prefix}${at}`);
    await writeNote(page, `#東京 #שלום ${rareTags.join(" ")}`, prefix);
  }
  await openGraph(page);
  await expect(kindChip(page, "Memories")).not.toBeChecked();
  await expect(count(page)).toHaveText("2 of 326 shown");
  await expect(nodeLabel(page, "東京")).toBeVisible();
  await expect(nodeLabel(page, "שלום")).toBeVisible();

  await button(page, "Lower the minimum links").tap();
  await button(page, "Fit to screen").tap();
  await expect(count(page)).toHaveText("322 of 326 shown");
  await expect(page.getByTestId("node-label")).toHaveCount(0);
  await button(page, "Zoom in").tap();
  await button(page, "Zoom in").tap();
  await expect(page.getByTestId("node-label").nth(5)).toBeVisible();
});
