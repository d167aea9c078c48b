import type { MediaRef } from "../../../device/media";
import { createSelection } from "../../grid/selection";
import type { Selection } from "../../grid/selection";
import type { AssetGroup } from "../asset-groups";

/** The selection over groups. The user's own choices outlast any change of the groups. */
export interface GroupReview {
  /** Always in selection mode. */
  selection: Selection<MediaRef>;
  setGroups: (groups: readonly AssetGroup[]) => void;
  /** Deselects `keptAsset` and selects the rest of its group. */
  keepOnly: (group: AssetGroup, keptAsset: MediaRef) => void;
  /** Selects all of each group but its first unselected member. */
  selectExtras: () => void;
  deselectAll: () => void;
  /** Returns `assets` to their default state, should they come back from Trash. */
  forgetChoices: (assets: readonly MediaRef[]) => void;
}

/** A member after the first is selected by default when `canPreselect` accepts it. */
export function createGroupReview(canPreselect: (asset: MediaRef) => boolean): GroupReview {
  const selection = createSelection<MediaRef>();
  /** Whether the user selected or deselected an asset, by asset id. */
  const choices = new Map<string, boolean>();
  let currentGroups: readonly AssetGroup[] = [];

  function isSelected(asset: MediaRef): boolean {
    return selection.store.getState().selectedIds.has(asset.id);
  }

  function setSelected(assets: readonly MediaRef[], shouldSelect: boolean): void {
    for (const asset of assets) choices.set(asset.id, shouldSelect);
    selection.toggleItems(assets.filter((asset) => isSelected(asset) !== shouldSelect));
  }

  function listExtras({ assets }: AssetGroup): MediaRef[] {
    const keptAsset = assets.find((asset) => !isSelected(asset));
    return assets.filter((asset) => asset !== keptAsset);
  }

  function setGroups(groups: readonly AssetGroup[]): void {
    const members: MediaRef[] = [];
    const selectedMembers: MediaRef[] = [];
    function addMember(asset: MediaRef, index: number): void {
      members.push(asset);
      if (choices.get(asset.id) ?? (index > 0 && canPreselect(asset))) selectedMembers.push(asset);
    }
    for (const group of groups) group.assets.forEach(addMember);
    currentGroups = groups;
    selection.exitSelection();
    selection.setItems(members);
    selection.selectItems(selectedMembers);
  }

  return {
    selection: {
      ...selection,
      selectItems: (assets) => setSelected(assets, true),
      toggleItems: (assets) => setSelected(assets, !assets.every(isSelected)),
    },
    setGroups,
    keepOnly(group, keptAsset) {
      setSelected(group.assets, true);
      setSelected([keptAsset], false);
    },
    selectExtras: () => setSelected(currentGroups.flatMap(listExtras), true),
    deselectAll: () => setSelected(selection.getSelectedItems(), false),
    forgetChoices(assets) {
      for (const asset of assets) choices.delete(asset.id);
    },
  };
}
