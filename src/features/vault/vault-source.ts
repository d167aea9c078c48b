import type { ViewerSource } from "../../kit/viewer/viewer-source";
import type { VaultItem } from "../../lib/vault/session/vault-items";
import type { VaultMedia } from "../../lib/vault/session/vault-media";

/** The only route from the vault to an image view. It turns the view's disk cache off. */
export function createVaultSource(media: VaultMedia): ViewerSource<VaultItem> {
  return {
    cachePolicy: "none",
    getThumbnailUri: media.getThumbnailUri,
    getPhotoUri: media.loadPhotoUri,
    openVideo: (item, { signal, onProgress }) => media.loadVideoUri(item, signal, onProgress),
    loadDetails: media.loadDetails,
  };
}
