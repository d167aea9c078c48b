import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { useStore } from "zustand";

import { isAccessGranted } from "./src/device/media";
import { AlbumsSegment } from "./src/features/albums/AlbumsSegment";
import { FavoritesSegment } from "./src/features/library/FavoritesSegment";
import { LibraryScreen } from "./src/features/library/LibraryScreen";
import type { LibrarySegment } from "./src/features/library/LibraryScreen";
import { PhotosSegment } from "./src/features/library/PhotosSegment";
import { MemoriesSegment } from "./src/features/memories/MemoriesSegment";
import { useServices } from "./src/kit/hooks/use-services";
import type { RouteParams } from "./src/kit/routes";

const Stack = createNativeStackNavigator<RouteParams>();

const LIBRARY_SEGMENTS: readonly LibrarySegment[] = [
  { label: "Photos", Content: PhotosSegment },
  { label: "Albums", Content: AlbumsSegment },
  { label: "Favorites", Content: FavoritesSegment },
  { label: "Memories", Content: MemoriesSegment },
];

/** `getComponent` with `require` defers evaluating a screen's modules until it is first opened. */
export function Routes(): ReactNode {
  const hasAccess = useStore(useServices().library.store, (state) => isAccessGranted(state.access));
  const isMotionReduced = useReducedMotion();
  const screenOptions = {
    headerShown: false,
    animation: isMotionReduced ? "none" : "default",
    // From iOS 26 the back swipe starts anywhere by default, and takes drags from sliders.
    fullScreenGestureEnabled: false,
  } as const;
  const viewerOptions = {
    animation: isMotionReduced ? "none" : "fade",
    // The iOS back swipe would take page turns, and crop and pen drags, that start near the edge.
    gestureEnabled: false,
  } as const;
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {hasAccess ? (
        <Stack.Screen name="Library">
          {() => <LibraryScreen segments={LIBRARY_SEGMENTS} />}
        </Stack.Screen>
      ) : (
        <Stack.Screen
          name="Onboarding"
          getComponent={() =>
            require("./src/features/onboarding/OnboardingScreen").OnboardingScreen
          }
        />
      )}
      <Stack.Screen
        name="Album"
        getComponent={() => require("./src/features/albums/AlbumScreen").AlbumScreen}
      />
      <Stack.Screen
        name="AlbumAdd"
        getComponent={() => require("./src/features/albums/AlbumAddScreen").AlbumAddScreen}
      />
      <Stack.Screen
        name="Cleaner"
        getComponent={() => require("./src/features/cleaner/CleanerScreen").CleanerScreen}
      />
      <Stack.Screen
        name="BackupExport"
        getComponent={() => require("./src/features/backup/BackupExportScreen").BackupExportScreen}
      />
      <Stack.Screen
        name="BackupImport"
        getComponent={() => require("./src/features/backup/BackupImportScreen").BackupImportScreen}
      />
      <Stack.Screen
        name="Settings"
        getComponent={() => require("./src/features/settings/SettingsScreen").SettingsScreen}
      />
      <Stack.Screen
        name="Privacy"
        getComponent={() => require("./src/features/settings/PrivacyScreen").PrivacyScreen}
      />
      <Stack.Screen
        name="Search"
        getComponent={() => require("./src/features/search/SearchScreen").SearchScreen}
      />
      <Stack.Screen
        name="Trash"
        getComponent={() => require("./src/features/trash/TrashScreen").TrashScreen}
      />
      <Stack.Screen
        name="TrashViewer"
        options={viewerOptions}
        getComponent={() => require("./src/features/trash/TrashViewerScreen").TrashViewerScreen}
      />
      <Stack.Screen
        name="Viewer"
        options={viewerOptions}
        getComponent={() => require("./src/features/viewer/ViewerScreen").ViewerScreen}
      />
      <Stack.Screen
        name="Memory"
        getComponent={() => require("./src/features/memories/MemoryScreen").MemoryScreen}
      />
      <Stack.Screen
        name="SlideshowSetup"
        getComponent={() =>
          require("./src/features/slideshow/SlideshowSetupScreen").SlideshowSetupScreen
        }
      />
      <Stack.Screen
        name="Slideshow"
        options={viewerOptions}
        getComponent={() => require("./src/features/slideshow/SlideshowScreen").SlideshowScreen}
      />
      <Stack.Screen
        name="Vault"
        getComponent={() => require("./src/features/vault/VaultScreen").VaultScreen}
      />
      <Stack.Screen
        name="VaultViewer"
        // A closing screen animates a native copy of its last frame, which would outlast a lock.
        options={{ ...viewerOptions, animation: "none" }}
        getComponent={() => require("./src/features/vault/VaultViewerScreen").VaultViewerScreen}
      />
      <Stack.Screen
        name="Editor"
        options={viewerOptions}
        getComponent={() => require("./src/features/editor/EditorScreen").EditorScreen}
      />
    </Stack.Navigator>
  );
}
