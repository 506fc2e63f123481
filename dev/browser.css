/* The box around an input shows its focus, as on a phone. */
input,
textarea {
  outline: none;
}
