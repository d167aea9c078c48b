import type { OperatingSystem } from "../../device/system";

export interface PermissionExplanation {
  title: string;
  explanation: string;
  /** Names without the "android.permission." prefix. */
  androidPermissions: readonly string[];
  /** Info.plist usage description keys. */
  iosUsageKeys: readonly string[];
}

/** Every permission of the release build. `npm run check:manifests` fails on any difference. */
const PERMISSION_EXPLANATIONS: readonly PermissionExplanation[] = [
  {
    title: "Photos and videos",
    explanation:
      "Lets Glassine show your library, find duplicates, and delete the items you choose. You can allow all of them or only the ones you select.",
    androidPermissions: [
      "READ_MEDIA_IMAGES",
      "READ_MEDIA_VIDEO",
      "READ_MEDIA_VISUAL_USER_SELECTED",
      "READ_EXTERNAL_STORAGE",
    ],
    iosUsageKeys: ["NSPhotoLibraryUsageDescription"],
  },
  {
    title: "Saving to your library",
    explanation: "Lets Glassine save edited copies and put back the items you unhide.",
    androidPermissions: ["WRITE_EXTERNAL_STORAGE"],
    iosUsageKeys: ["NSPhotoLibraryAddUsageDescription"],
  },
  {
    title: "Places saved in photos",
    explanation:
      "Lets Glassine read where a photo was taken, so Info can show it and the vault can keep it. Glassine never asks where your phone is.",
    androidPermissions: ["ACCESS_MEDIA_LOCATION"],
    iosUsageKeys: [],
  },
  {
    title: "Face or fingerprint",
    explanation:
      "Unlocks the vault. Your phone does the check and tells Glassine only whether it passed. Your face and fingerprint never leave the phone.",
    androidPermissions: ["USE_BIOMETRIC", "USE_FINGERPRINT"],
    iosUsageKeys: ["NSFaceIDUsageDescription"],
  },
  {
    title: "Screenshot detection",
    explanation:
      "Comes with the feature that blocks screenshots while the vault is open. Glassine keeps no record of when you take one.",
    androidPermissions: ["DETECT_SCREEN_CAPTURE"],
    iosUsageKeys: [],
  },
  {
    title: "Vibration",
    explanation: "Gives a light tap when you hold or select an item.",
    androidPermissions: ["VIBRATE"],
    iosUsageKeys: [],
  },
];

/** Returns the entries that apply to `os`, in display order. */
export function listPermissionExplanations(os: OperatingSystem): PermissionExplanation[] {
  return PERMISSION_EXPLANATIONS.filter(
    (entry) => (os === "android" ? entry.androidPermissions : entry.iosUsageKeys).length > 0,
  );
}
