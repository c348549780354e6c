/** Declares one feature's text. The compiler requires the same keys in both languages. */
export function defineMessages<Messages>(messages: { en: Messages; tr: NoInfer<Messages> }): {
  en: Messages;
  tr: Messages;
} {
  return messages;
}
