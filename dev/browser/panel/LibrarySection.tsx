import { type ReactElement, useEffect, useState } from "react";

import type { MediaRef } from "../../../src/device/media";
import type { PanelProps } from "./panel-props";
import { SelectField } from "./SelectField";

export function LibrarySection({ callHost, snapshot }: PanelProps): ReactElement {
  const { assetCount } = snapshot;
  const [assets, setAssets] = useState<MediaRef[]>([]);
  const [selectedId, setSelectedId] = useState("");
  useEffect(() => {
    void callHost("listNewestAssets").then(setAssets);
  }, [callHost, assetCount]);
  const selectedAsset = assets.find(({ id }) => id === selectedId) ?? assets[0];

  async function addFiles(input: HTMLInputElement): Promise<void> {
    for (const file of input.files ?? []) {
      await callHost("addFile", file.name, new Uint8Array(await file.arrayBuffer()));
    }
    input.value = "";
  }

  return (
    <fieldset>
      <legend>Changes from other apps</legend>
      <p>Items on the phone: {assetCount.toLocaleString()}</p>
      <button type="button" onClick={() => void callHost("addGeneratedPhoto")}>
        Add a photo
      </button>
      <label className="dev-field">
        Add files from this computer
        <input
          type="file"
          accept="image/*,video/*,.heic"
          multiple
          onChange={(event) => void addFiles(event.target)}
        />
      </label>
      {selectedAsset && (
        <>
          <SelectField
            label="Item to delete"
            value={selectedAsset.id}
            options={assets.map(({ id, filename }) => [id, filename] as const)}
            onChange={setSelectedId}
          />
          <button type="button" onClick={() => void callHost("deleteAsset", selectedAsset.id)}>
            Delete from outside
          </button>
        </>
      )}
    </fieldset>
  );
}
