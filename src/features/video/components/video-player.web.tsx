import type { VideoPlayerProps } from "./video-player";

const STYLE = { flex: 1, minHeight: 0, width: "100%" };

export function VideoPlayer({ uri, label }: VideoPlayerProps) {
  return <video aria-label={label} src={uri} autoPlay controls muted playsInline style={STYLE} />;
}
