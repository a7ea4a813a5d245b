import type { ReactNode } from "react";
import { Platform } from "react-native";
import PdfRendererView from "react-native-pdf-renderer";
import { WebView } from "react-native-webview";

import type { PdfViewProps } from "@/packages/types/media";

const SEE_THROUGH = { backgroundColor: "transparent" };

export function PdfView({ uri, firstPageOnly = false, onError }: PdfViewProps): ReactNode {
  if (Platform.OS === "android") {
    return (
      <PdfRendererView
        source={uri}
        singlePage={firstPageOnly}
        style={SEE_THROUGH}
        onError={onError}
      />
    );
  }
  const fileName = uri.slice(uri.lastIndexOf("/"));
  return (
    <WebView
      source={{ uri }}
      // An address outside this list would be handed to Safari without asking us.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={({ url }) =>
        url.startsWith("file:///") && url.includes(fileName)
      }
      allowsLinkPreview={false}
      javaScriptEnabled={false}
      incognito
      scrollEnabled={!firstPageOnly}
      style={SEE_THROUGH}
      onError={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
