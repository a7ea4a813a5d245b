import { getDocumentAsync } from "expo-document-picker";
import * as ImagePicker from "expo-image-picker";
import { extractText } from "expo-pdf-text-extract";
import { Platform } from "react-native";
import { beforeEach, expect, test, vi } from "vitest";

import { textRecognitionModule } from "@/modules/wrenkeep-engines/src/text-recognition";
import { createFakeFiles } from "@/test/fakes/files";

import { createPhoneMedia } from ".";

const { disk, bitmaps, leave } = vi.hoisted(() => {
  const disk = new Map();
  return {
    disk,
    bitmaps: new Set(),
    leave: (uri, content = "") => disk.set(uri, Buffer.from(content)) && { uri },
  };
});

vi.mock("react-native", () => ({ Platform: { OS: "ios" } }));
vi.mock("react-native-webview", () => ({ WebView: "WebView" }));
vi.mock("react-native-pdf-renderer", () => ({ default: "PdfRendererView" }));
vi.mock("@dr.pogodin/react-native-fs", () => ({ TemporaryDirectoryPath: "/app/tmp/" }));
vi.mock("@/modules/wrenkeep-engines/src/text-recognition", () => ({
  textRecognitionModule: { read: vi.fn() },
}));
vi.mock("../speech", () => ({ createPhoneSpeech: () => ({}) }));
vi.mock("expo-pdf-text-extract", () => ({ extractText: vi.fn() }));
vi.mock("expo-document-picker", () => ({ getDocumentAsync: vi.fn() }));
vi.mock("expo-video-thumbnails", () => ({
  getThumbnailAsync: async () => leave("file:///app/cache/VideoThumbnails/frame.jpg"),
}));
vi.mock("expo-image-picker", () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Current: "current" },
  launchCameraAsync: vi.fn(),
  launchImageLibraryAsync: vi.fn(),
  getPendingResultAsync: vi.fn(),
}));
vi.mock("expo-file-system", () => {
  class Entry {
    constructor(uri) {
      Object.assign(this, { uri, name: uri.split("/").findLast(Boolean), exists: disk.has(uri) });
    }
    within = () => [...disk.keys()].filter((uri) => uri.startsWith(this.uri));
    list = () =>
      this.within().map((uri) => new Entry(this.uri + uri.slice(this.uri.length).split("/")[0]));
    delete = () => this.within().forEach((uri) => disk.delete(uri));
  }
  return { File: Entry, Directory: Entry, Paths: { cache: new Entry("file:///app/cache/") } };
});
vi.mock("expo-image-manipulator", () => {
  function held(object) {
    bitmaps.add(object);
    return Object.assign(object, { release: () => bitmaps.delete(object) });
  }
  function manipulate() {
    let size = { width: 3000, height: 4000 };
    const saveAsync = async () =>
      leave("file:///app/cache/ImageManipulator/small.jpg", `${size.width}x${size.height}`);
    const context = held({
      resize: (wanted) => (size = wanted) && context,
      renderAsync: async () => held({ ...size, saveAsync }),
    });
    return context;
  }
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: "jpeg" } };
});

let files;
let media;
beforeEach(() => {
  disk.clear();
  Platform.OS = "ios";
  files = Object.assign(createFakeFiles(), { outside: disk });
  media = createPhoneMedia(files);
});

test("photos are asked for untouched, and each copy goes as soon as it is released", async () => {
  const assets = ["a.heic", "b.heic"].map((name) => leave(`file:///app/cache/ImagePicker/${name}`));
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets });
  const [first, second] = await media.picker.fromLibrary();
  expect(ImagePicker.launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
    quality: 1,
    allowsEditing: false,
    preferredAssetRepresentationMode: "current",
  });
  await media.picker.release(first);
  expect([...disk.keys()]).toEqual([second.uri]);
});

test("a new photo has no random name, and the camera's own spare copy goes too", async () => {
  const fileName = "0b9c2f1e-7a54-4c0e-9d7b-3e8f6a1c5d20.jpg";
  leave(`file:///app/cache/ImagePicker/${fileName}`);
  ImagePicker.launchCameraAsync.mockResolvedValue({
    assets: [{ ...leave("file:///app/cache/ImagePicker/copy.jpeg"), fileName }],
  });
  const [photo] = await media.picker.fromCamera();
  expect(photo.name).toBeNull();
  await media.picker.release(photo);
  expect(disk.size).toBe(0);
});

test("a document is not copied before its size is known, and the owner's own is never deleted", async () => {
  const { uri } = leave("content://documents/Mail-Inbox/lease.pdf");
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: "lease.pdf", size: 3e9 }] });
  const [picked] = await media.picker.fromFiles({ multiple: false });
  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(false);
  expect(picked).toEqual({ uri, name: "lease.pdf", sizeBytes: 3e9 });
  await media.picker.release(picked);
  expect(disk.has(uri)).toBe(true);
});

test("after a kill, a photo that was just taken is handed over, and then all stale copies go", async () => {
  const photo = leave("file:///app/cache/ImagePicker/taken.jpg");
  leave("file:///app/tmp/app.wrenkeep.notebook-Inbox/lease.pdf");
  leave("file:///app/cache/VideoThumbnails/frame.jpg");
  const font = leave("file:///app/cache/inter.ttf");
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ assets: [photo] });
  expect(await media.picker.fromInterruption()).toEqual([photo]);
  expect(disk.has(photo.uri)).toBe(true);

  expect(await createPhoneMedia(files).picker.fromInterruption()).toEqual([]);
  expect([...disk.keys()]).toEqual([font.uri]);
});

test("a thumbnail leaves no frame on disk and no bitmap in memory, even when it fails", async () => {
  expect(await media.saveThumbnail("film", "video", "a.jpg")).toEqual({
    width: 3000,
    height: 4000,
  });
  expect(String(files.stored.get("a.jpg"))).toBe("256x342");
  files.capacityBytes = 0;
  await expect(media.saveThumbnail("film", "video", "b.jpg")).rejects.toThrow("ENOSPC");
  expect([disk.size, bitmaps.size]).toEqual([0, 0]);
});

test("the text engine is told how to see the photo", async () => {
  await media.textEngine.read("photo", {
    degrees: 12,
    taper: 0.1,
    maxPixels: 9,
    unevenLight: true,
  });
  const settings = expect.objectContaining({ thresholding_method: "2" });
  expect(textRecognitionModule.read).toHaveBeenCalledWith("photo", 12, 0.1, 9, settings);
});

test("a PDF is read by its plain path, and the engine's refusals are told apart", async () => {
  extractText.mockResolvedValue("Fees");
  expect(await media.readPdf("file:///My%20App/a.pdf")).toEqual({ text: "Fees" });
  expect(extractText).toHaveBeenCalledWith("/My App/a.pdf");

  const failingWith = (code) => extractText.mockRejectedValue({ code }) && media.readPdf("a.pdf");
  expect(await failingWith("PASSWORD_REQUIRED")).toEqual({ obstacle: "locked" });
  expect(await failingWith("PDF_LOAD_ERROR")).toEqual({ obstacle: "damaged" });
  expect(await failingWith("PDF_EXTRACTION_ERROR")).toEqual({ obstacle: "damaged" });
  await expect(failingWith("ERR_UNEXPECTED")).rejects.toEqual({ code: "ERR_UNEXPECTED" });
});

test("a link in a PDF leads nowhere on iOS, and Android draws the pages itself", () => {
  const uri = "file:///documents/media/a.pdf";
  const { props } = media.PdfView({ uri });
  const addresses = [uri, "https://example.invalid/a.pdf", "file:///documents/other.pdf"];
  expect(addresses.filter((url) => props.onShouldStartLoadWithRequest({ url }))).toEqual([uri]);
  expect(props).toMatchObject({ originWhitelist: ["*"], allowsLinkPreview: false });

  Platform.OS = "android";
  expect(media.PdfView({ uri })).toMatchObject({ type: "PdfRendererView", props: { source: uri } });
});
