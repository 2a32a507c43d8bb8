/* A multiline input grows with its text on a phone. This gives the browser preview the same. */
textarea {
  field-sizing: content;
}

/* The CSS build applies Tailwind's placeholder grey to the empty input itself, which axe measures. */
:root :placeholder-shown {
  color: var(--placeholderTextColor);
}
