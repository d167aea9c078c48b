/*
 * On a phone, a screen under another keeps its layout. The browser's navigator gives it
 * `display: none`, where FlashList measures each cell as empty and mounts the rest of the list.
 */
#root [aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
