import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import type { JobStatus, StatusMessage } from "../../lib/feedback/status";
import { Button } from "../controls/Button";
import { IconButton } from "../controls/IconButton";
import { ProgressBar } from "../controls/ProgressBar";
import { Text } from "../controls/Text";
import { useServices } from "../hooks/use-services";
import { size, space } from "../theme/metrics";
import { createThemedStyles } from "../theme/themed-styles";

function MessageLine({ message }: { message: StatusMessage }): ReactNode {
  const styles = useStyles();
  const { dismissMessage } = useServices().status;
  const { text, isError, action } = message;

  function handleAction(): void {
    dismissMessage();
    action?.onPress();
  }

  return (
    <View style={[styles.line, styles.bordered]}>
      <Text role="status" variant="note" color={isError ? "danger" : "text"} style={styles.text}>
        {text}
      </Text>
      {action && <Button variant="bare" label={action.label} onPress={handleAction} />}
      {isError && <IconButton icon="close-outline" label="Dismiss" onPress={dismissMessage} />}
    </View>
  );
}

function JobLine({ job }: { job: JobStatus }): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <ProgressBar label={job.text} fraction={job.fraction} />
      <View style={styles.line}>
        <Text role="status" variant="note" style={styles.text}>
          {job.text}
        </Text>
        {job.isCancellable && (
          <Button variant="bare" label="Cancel" onPress={() => job.controller.abort()} />
        )}
      </View>
    </View>
  );
}

/** The app's only place for results and progress. Renders nothing while there are none. */
export function StatusLine(): ReactNode {
  const { message, jobs } = useStore(useServices().status.store);
  if (message) return <MessageLine message={message} />;
  const job = jobs.at(-1);
  return job && <JobLine job={job} />;
}

const useStyles = createThemedStyles((palette) => ({
  line: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: size.touchTarget,
    paddingStart: space.page,
    paddingEnd: space.xs,
    backgroundColor: palette.surfaceRaised,
  },
  bordered: { borderTopColor: palette.border, borderTopWidth: size.border },
  text: { flex: 1, paddingVertical: space.sm, paddingEnd: space.sm },
}));
