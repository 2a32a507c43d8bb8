/* A multiline input grows with its text on a phone. This gives the browser preview the same. */
textarea {
  field-sizing: content;
}

/* The CSS build applies Tailwind's placeholder grey to the empty input itself, which axe measures. */
:root :placeholder-shown {
  color: var(--placeholderTextColor);
}

/* A browser claims a horizontal touch inside a scroll view, which would cancel a swipe to reply. */
[data-testid='message'] {
  touch-action: pan-y;
}

/* Chromium on Linux otherwise takes some emoji from a text font, in black and white. */
* {
  font-variant-emoji: unicode !important;
}
