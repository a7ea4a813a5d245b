/** The folder that holds `path` in the browser's private file system, and the name within it. */
export async function locate(path: string): Promise<[FileSystemDirectoryHandle, string]> {
  const names = ["documents", ...path.split("/")];
  let folder = await navigator.storage.getDirectory();
  for (const name of names.slice(0, -1)) {
    folder = await folder.getDirectoryHandle(name, { create: true });
  }
  return [folder, names[names.length - 1]];
}

export async function fileHandle(path: string, create = false): Promise<FileSystemFileHandle> {
  const [folder, name] = await locate(path);
  return folder.getFileHandle(name, { create });
}
