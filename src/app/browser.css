/* The navigator takes a covered screen out of the layout. Its list would then measure every row as
   empty, draw them all and lose its place. Hidden like this, it keeps its size. */
#root [aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

/* A tab that is out of sight takes no keyboard focus. */
#root [aria-hidden="true"][style*="z-index: -1"] {
  visibility: hidden;
}
