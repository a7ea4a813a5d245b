import { getDocumentAsync } from "expo-document-picker";
import * as ImagePicker from "expo-image-picker";

import type { PickedFile, Picker } from "@/packages/types/media";

// With any other values the picker encodes the picture again.
const UNTOUCHED: ImagePicker.ImagePickerOptions = {
  quality: 1,
  allowsEditing: false,
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
};

function toPickedFiles({ assets }: ImagePicker.ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType, fileSize }) => ({
    uri,
    // Android names a new photo by a random id, which would be a poor title.
    name: /^[\da-f-]{36}\./i.test(fileName ?? "") ? null : fileName,
    mimeType,
    sizeBytes: fileSize,
  }));
}

export const systemPickers: Omit<Picker, "release"> = {
  mayUseCamera: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,
  fromCamera: () => ImagePicker.launchCameraAsync(UNTOUCHED).then(toPickedFiles),
  fromLibrary: () =>
    ImagePicker.launchImageLibraryAsync({
      ...UNTOUCHED,
      mediaTypes: ["images", "videos"],
      allowsMultipleSelection: true,
    }).then(toPickedFiles),
  async fromFiles({ multiple, mimeTypes: type }) {
    // A copy in the cache would be made before we could check the size.
    const { assets } = await getDocumentAsync({
      type,
      multiple,
      copyToCacheDirectory: false,
      base64: false,
    });
    return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
      uri,
      name,
      mimeType,
      sizeBytes: size,
    }));
  },
  async fromInterruption() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && "assets" in result ? toPickedFiles(result) : [];
  },
};
