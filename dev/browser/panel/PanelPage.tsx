import { type ReactElement, useReducer } from "react";

import { APP_PAGE_PATH } from "../../rpc/protocol";
import { ClockSection } from "./ClockSection";
import { DiskSection } from "./DiskSection";
import { LibrarySection } from "./LibrarySection";
import type { PanelProps } from "./panel-props";
import { SettingsSections } from "./SettingsSections";

/** The app in a phone-sized frame, beside the Phone panel. */
export function PanelPage(props: PanelProps): ReactElement {
  const { callHost, snapshot } = props;
  const { os, appState, isSwitchedAway } = snapshot;
  const [launchCount, restartApp] = useReducer((count: number) => count + 1, 0);

  return (
    <main className="dev-surface panel-page">
      <iframe key={launchCount} title="Glassine" src={APP_PAGE_PATH} inert={isSwitchedAway} />
      <section className="panel" aria-label="Phone">
        <header>
          <h1>Phone</h1>
          <p>
            Simulated {os === "ios" ? "iOS" : "Android"}.{" "}
            <a href={APP_PAGE_PATH}>Fill the window with the app</a>
          </p>
        </header>
        <fieldset>
          <legend>App</legend>
          <p>State: {appState}</p>
          <button
            type="button"
            onClick={() => void callHost(isSwitchedAway ? "enterForeground" : "enterBackground")}
          >
            {isSwitchedAway ? "Return to the app" : "Go to the background"}
          </button>
          <button type="button" onClick={restartApp}>
            Restart
          </button>
          <button type="button" onClick={() => void callHost("clearAppData").then(restartApp)}>
            Clear app data
          </button>
        </fieldset>
        <SettingsSections {...props} />
        <ClockSection {...props} />
        <DiskSection {...props} />
        <LibrarySection {...props} />
      </section>
    </main>
  );
}
