/* A multiline input grows with its text on a phone. This gives the browser preview the same. */
textarea {
  field-sizing: content;
}
