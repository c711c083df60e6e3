import Video from "react-native-video";
import { LAYOUT } from "../../../components/layout";

export interface VideoPlayerProps {
  readonly uri: string;
  readonly label: string;
}

/** Plays a silent video once, with the system's controls. Fills its parent. */
export function VideoPlayer({ uri, label }: VideoPlayerProps) {
  return (
    <Video
      accessibilityLabel={label}
      source={{ uri }}
      resizeMode="contain"
      controls
      muted
      // A silent video must not interrupt the user's music.
      mixWithOthers="mix"
      disableFocus
      style={LAYOUT.fill}
    />
  );
}
