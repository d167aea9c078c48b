import { useDeferredValue, useEffect, useRef, useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { TextInput } from "react-native";

import { AssetSelectionScreen } from "../../actions/AssetSelectionScreen";
import type { MediaRef } from "../../device/media";
import { IconButton } from "../../kit/controls/IconButton";
import { TextField } from "../../kit/controls/TextField";
import { useServices } from "../../kit/hooks/use-services";
import { Header } from "../../kit/layout/Header";
import { space } from "../../kit/theme/metrics";
import { createSelection } from "../../lib/grid/selection";
import { hasActiveFilter } from "../../lib/search/filters";
import type { SearchFilters } from "../../lib/search/filters";
import { splitWords } from "../../lib/search/text";
import { FilterChips } from "./FilterChips";
import { SearchExamples } from "./SearchExamples";
import { SearchResults } from "./SearchResults";

/** As long as the longest filename. */
const MAX_QUERY_LENGTH = 255;

/** Builds the index when the screen opens, and keeps it current until the screen closes. */
function useCurrentIndex(): void {
  const { library, search } = useServices();
  useEffect(() => {
    void search.refreshIndex();
    return library.store.subscribe(() => void search.refreshIndex());
  }, [library, search]);
}

export function SearchScreen(): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const [selection] = useState(createSelection<MediaRef>);
  const [text, setText] = useState("");
  const [filters, setFilters] = useState<SearchFilters>({});
  // The field renders first, so that a long list of results never delays a typed character.
  const deferredText = useDeferredValue(text);
  const hasQuery = splitWords(deferredText).length > 0 || hasActiveFilter(filters);
  useCurrentIndex();

  // Selection mode replaces the header, and the field must not take the focus when it returns.
  const [hasSelected, setHasSelected] = useState(false);
  useEffect(
    () =>
      selection.store.subscribe(({ isActive }) => {
        if (isActive) setHasSelected(true);
      }),
    [selection],
  );

  function clearText(): void {
    setText("");
    inputRef.current?.focus();
  }

  const field = (
    <View style={styles.field}>
      <TextField
        ref={inputRef}
        label="Search"
        isLabelHidden
        placeholder="Name, album or date"
        value={text}
        onChangeText={setText}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={!hasSelected}
        autoCapitalize="none"
        autoCorrect={false}
        disableFullscreenUI
        returnKeyType="search"
        trailing={
          text !== "" && <IconButton label="Clear text" icon="close-outline" onPress={clearText} />
        }
      />
    </View>
  );
  return (
    <AssetSelectionScreen selection={selection} header={<Header title={field} />}>
      <FilterChips filters={filters} onChange={setFilters} />
      {hasQuery ? (
        <SearchResults
          text={deferredText}
          filters={filters}
          selection={selection}
          onFiltersChange={setFilters}
        />
      ) : (
        <SearchExamples onPick={setText} />
      )}
    </AssetSelectionScreen>
  );
}

const styles = StyleSheet.create({ field: { marginEnd: space.page - space.xs } });
