import { useEvent, useEventListener } from "expo";
import type { VideoPlayer } from "expo-video";
import { useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatDuration } from "../../lib/format/quantities";
import { IconButton } from "../controls/IconButton";
import { Slider } from "../controls/Slider";
import { Text } from "../controls/Text";
import { space } from "../theme/metrics";

/** A finished video can rest slightly before its reported duration. */
const END_TOLERANCE_SECONDS = 0.1;

interface VideoControlsProps {
  /** Must be the same for the life of the component. */
  player: VideoPlayer;
  /** Seconds. Used until the player has read the file. */
  listedDuration: number;
  isMuted: boolean;
  onMutedChange: (isMuted: boolean) => void;
}

export function VideoControls({
  player,
  listedDuration,
  isMuted,
  onMutedChange,
}: VideoControlsProps): ReactNode {
  const { isPlaying } = useEvent(player, "playingChange", { isPlaying: player.playing });
  const [playedTime, setPlayedTime] = useState(() => player.currentTime);
  const [draggedTime, setDraggedTime] = useState<number | null>(null);
  useEventListener(player, "timeUpdate", ({ currentTime }) => setPlayedTime(currentTime));

  // Android reports a negative duration for a file that does not state one.
  const duration = player.duration > 0 ? player.duration : listedDuration;
  const time = Math.min(draggedTime ?? playedTime, duration);

  function seekTo(targetTime: number): void {
    // oxlint-disable-next-line react/immutability -- expo-video controls a player by assignment.
    player.currentTime = targetTime;
    setPlayedTime(targetTime);
  }

  function startPlayback(): void {
    if (player.currentTime >= duration - END_TOLERANCE_SECONDS) seekTo(0);
    player.play();
  }

  return (
    <View style={styles.controls}>
      <IconButton
        label={isPlaying ? "Pause" : "Play"}
        icon={isPlaying ? "pause-outline" : "play-outline"}
        onPress={isPlaying ? () => player.pause() : startPlayback}
      />
      <Text variant="note">{formatDuration(time)}</Text>
      <Slider
        label="Position"
        min={0}
        max={duration}
        step={0}
        value={time}
        valueText={formatDuration(time)}
        onChange={(targetTime) => {
          setDraggedTime(targetTime);
          seekTo(targetTime);
        }}
        onChangeEnd={(targetTime) => {
          setDraggedTime(null);
          seekTo(targetTime);
        }}
        style={styles.slider}
      />
      <Text variant="note" color="textSecondary">
        {formatDuration(duration)}
      </Text>
      <IconButton
        label={isMuted ? "Unmute" : "Mute"}
        icon={isMuted ? "volume-mute-outline" : "volume-high-outline"}
        onPress={() => onMutedChange(!isMuted)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", alignItems: "center", paddingHorizontal: space.xs },
  slider: { flex: 1, marginHorizontal: space.sm },
});
