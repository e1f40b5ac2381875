/* The navigator takes a covered screen out of the layout. Its list would then measure every row as
   empty, draw them all and lose its place. */
#root [aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  pointer-events: none;
}

/* Hidden like this, a covered screen or a tab out of sight keeps its size and takes no keyboard
   focus, and none of its elements is styled again. */
#root [aria-hidden="true"]:is([style*="display: none"], [style*="z-index: -1"]) {
  content-visibility: hidden;
}
