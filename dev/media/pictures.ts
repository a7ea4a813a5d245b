/** Rejects where the browser cannot play the file. */
export function openVideo(uri: string): Promise<HTMLVideoElement> {
  const video = Object.assign(document.createElement("video"), {
    muted: true,
    preload: "auto",
    src: uri,
  });
  return new Promise((resolve, reject) => {
    video.onloadeddata = () => resolve(video);
    video.onerror = () => reject(new Error(video.error?.message));
  });
}
