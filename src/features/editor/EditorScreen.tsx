import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "../../kit/controls/Button";
import { Text } from "../../kit/controls/Text";
import { EmptyState } from "../../kit/layout/EmptyState";
import { Header } from "../../kit/layout/Header";
import { Screen } from "../../kit/layout/Screen";
import type { ScreenProps } from "../../kit/routes";
import { ViewerTheme } from "../../kit/theme/ViewerTheme";
import { Editor } from "./Editor";
import { CancelButton } from "./EditorHeader";
import { useEditorSession } from "./use-editor-session";

function EditorContent({ navigation, route }: ScreenProps<"Editor">): ReactNode {
  const { session, errorText } = useEditorSession(route.params.assetId);
  if (session) return <Editor session={session} />;
  if (errorText) {
    return (
      <Screen>
        <EmptyState icon="alert-circle-outline" title="Can't edit this photo" message={errorText}>
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={<Header leading={<CancelButton />} title={null} />}>
      <View style={styles.loading}>
        <Text variant="note" color="textSecondary">
          Opening the photo
        </Text>
      </View>
    </Screen>
  );
}

export function EditorScreen(props: ScreenProps<"Editor">): ReactNode {
  return (
    <ViewerTheme>
      <EditorContent {...props} />
    </ViewerTheme>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: "center", justifyContent: "center" },
});
