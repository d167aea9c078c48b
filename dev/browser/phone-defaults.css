/*
 * On a phone, text in a row breaks inside a long word. A browser widens the row instead.
 * `:where` has no specificity, so a text's own `minWidth` still applies.
 */
:where(#root [dir="auto"]) {
  min-width: 0;
}

/* Text is selectable only where the app says so. */
#root {
  user-select: none;
}

/* A phone's scroll indicators take no space. */
#root * {
  scrollbar-width: none;
}
