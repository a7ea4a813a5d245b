import { useLive } from "./use-live";

/** An address for a stored file; undefined until it is known, and never that of an earlier path. */
export function useFileUri(path: string): string | undefined {
  const { value } = useLive(async ({ device }) => ({ path, uri: await device.files.uriOf(path) }), {
    topics: [],
    key: path,
  });
  return value?.path === path ? value.uri : undefined;
}
