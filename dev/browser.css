/* The box around an input shows its focus, as on a phone. */
input,
textarea {
  outline: none;
}

/* react-native-web ignores thumbColor while a switch is on. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: white !important;
}

/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}
