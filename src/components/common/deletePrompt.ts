/** Returns the `ConfirmedButton` props that the deletion of every kind of record shares. */
export function createDeletePrompt(noun: string) {
  return { question: `Delete this ${noun}?`, confirmLabel: 'Yes, delete', isDestructive: true };
}
