import { useEffect, useState } from "react";

import { useServices } from "../../kit/hooks/use-services";
import { describeFailure } from "../../lib/editor/describe-failure";
import { openEditorSession } from "../../lib/editor/session";
import type { EditorSession } from "../../lib/editor/session";

const UNREADABLE_TEXT = "The file is missing, damaged or in a format this phone can't read.";

interface SessionState {
  session?: EditorSession;
  errorText?: string;
}

/** Keeps a session open while the component is mounted. Both fields are unset while it loads. */
export function useEditorSession(assetId: string): SessionState {
  const services = useServices();
  const [state, setState] = useState<SessionState>({});
  useEffect(() => {
    const result = openEditorSession(services, assetId).then(
      (session): SessionState => ({ session }),
      (error: unknown): SessionState => ({ errorText: describeFailure(error) ?? UNREADABLE_TEXT }),
    );
    void result.then(setState);
    return () => void result.then(({ session }) => session?.release());
  }, [services, assetId]);
  return state;
}
