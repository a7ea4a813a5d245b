import { Image } from "expo-image";
import { useRef, useState, type ReactNode } from "react";
import { Platform, useWindowDimensions, View } from "react-native";
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from "react-native-zoom-toolkit";

import { useFileUri } from "@/packages/hooks/use-file-uri";
import type { PictureSize } from "@/packages/types/media";

import { Icon } from "../ui/icon";
import { IconButton } from "../ui/icon-button";
import { Touchable } from "../ui/touchable";
import { FullScreen } from "./full-screen";

// So that the first lines of its text are in view below it.
const MAX_SHARE_OF_SCREEN = 0.42;
const MAX_ZOOM = 8;

interface Photo {
  path: string;
  title: string;
  pixels: PictureSize;
}

interface PictureProps extends Photo {
  room: PictureSize;
  isZoomable?: boolean;
}

function Picture({ path, title, pixels, room, isZoomable }: PictureProps): ReactNode {
  const size = fitContainer(pixels.width / pixels.height, room);
  return (
    <Image
      source={useFileUri(path)}
      accessibilityLabel={title}
      // Zooming needs every pixel. On Android "fill" gives as many as a canvas can safely draw.
      contentFit={isZoomable ? "fill" : "contain"}
      allowDownscaling={!isZoomable || Platform.OS === "android"}
      // A disk cache would outlive the memory's deletion.
      cachePolicy="none"
      draggable={false}
      // Dark ink on a clear ground would vanish at night.
      style={{ ...size, backgroundColor: "white" }}
    />
  );
}

function ZoomedPhoto({ onClose, ...photo }: Photo & { onClose(): void }): ReactNode {
  const zoom = useRef<ResumableZoomRefType>(null);
  const [room, setRoom] = useState<PictureSize>();
  const zoomBy = (factor: number) => zoom.current?.zoom(zoom.current.getState().scale * factor);
  const controls = (
    <View className="flex-row gap-1">
      <IconButton label="Zoom out" icon="zoom-out" onPress={() => zoomBy(0.5)} />
      <IconButton label="Zoom in" icon="zoom-in" onPress={() => zoomBy(2)} />
    </View>
  );
  return (
    <FullScreen title={photo.title} controls={controls} onClose={onClose}>
      <View className="flex-1" onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
        {room && (
          <ResumableZoom ref={zoom} maxScale={MAX_ZOOM} extendGestures>
            <Picture {...photo} room={room} isZoomable />
          </ResumableZoom>
        )}
      </View>
    </FullScreen>
  );
}

export function PhotoViewer(photo: Photo): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const [width, setWidth] = useState<number>();
  const screen = useWindowDimensions();
  const room = { width: width ?? screen.width, height: screen.height * MAX_SHARE_OF_SCREEN };
  return (
    <>
      <Touchable
        label="View photo"
        className="min-h-14 items-center justify-center overflow-hidden rounded-lg border border-line bg-panel"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onPress={() => setOpen(true)}
      >
        <Picture {...photo} room={room} />
        <View className="absolute bottom-2 right-2 size-8 items-center justify-center rounded-full border border-line bg-page">
          <Icon name="open-in-full" size={16} />
        </View>
      </Touchable>
      {isOpen && <ZoomedPhoto {...photo} onClose={() => setOpen(false)} />}
    </>
  );
}
