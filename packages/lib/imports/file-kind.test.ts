import * as fc from "fast-check";
import { expect, test } from "vitest";

import { fixtureBytes } from "@/test/fixtures/imports";

import { readKind } from "./file-kind";

function kindOf(bytes, name, mimeType) {
  const read = async (offset, length) => bytes.subarray(offset, offset + length);
  return readKind(read, bytes.length, { name, mimeType });
}

test.each([
  ["shelf.HEIC", "1000012.jpeg", "photo", "heic"],
  ["moss.jpg", "moss.png", "photo", "jpeg"],
  ["moss.jpg", "MOSS.JPG", "photo", "jpg"],
  ["agreement.pdf", "download", "file", "pdf"],
  ["garden.webm", null, "video", "webm"],
  ["silent.mp4", "clip.bin", "video", "mp4"],
  ["sound-only.mp4", "voice message.mp4", "audio", "m4a"],
  ["sound-only.mp4", "renamed.mp3", "audio", "m4a"],
  ["sound-only.webm", "dictation.webm", "audio", "webm"],
])("the bytes of %s outweigh the name %s", async (fixture, name, type, extension) => {
  expect(await kindOf(fixtureBytes(fixture), name, "video/mp4")).toMatchObject({ type, extension });
});

test.each([
  ["BMW service dates", "car.txt", null, "file", "text/plain"],
  ["The free seats", "notes", "", "file", "application/octet-stream"],
  ["export {}", "index.ts", "video/mp2t", "file", "application/octet-stream"],
  ["#EXTM3U", "walk.m3u", null, "file", "audio/x-mpegurl"],
  ["<svg/>", "logo.svg", null, "file", "image/svg+xml"],
  ["PK\x03\x04\0", "novel.epub", "application/zip", "file", "application/epub+zip"],
  ["#!AMR\n\0", "call.AMR", "application/octet-stream", "audio", "audio/amr"],
  ["#!AMR\n\0", "Call of 3.06", "Audio/AMR; rate=8000", "audio", "audio/amr"],
])("%j named %s", async (content, name, given, type, mimeType) => {
  expect(await kindOf(Buffer.from(content), name, given)).toMatchObject({ type, mimeType });
});

test("a film that is cut short or spoilt anywhere still gets a kind and a plain extension", async () => {
  const film = fixtureBytes("silent.mp4");
  const place = fc.nat(film.length - 1);
  const spoils = fc.array(fc.tuple(place, fc.constantFrom(0, 1, 255)), { size: "medium" });
  await fc.assert(
    fc.asyncProperty(place, spoils, fc.string(), async (cut, spoilt, name) => {
      const bytes = film.slice(0, film.length - cut);
      for (const [at, value] of spoilt) bytes[at] = value;
      expect((await kindOf(bytes, name)).extension).toMatch(/^\w*$/);
    }),
  );
});
