/**
 * Returns the fields of `draft` that differ from `initialDraft`. Saving only these preserves the
 * fields that another device changed while the form was open.
 */
export function pickChangedFields<Draft extends object>(
  initialDraft: Draft,
  draft: Draft,
): Partial<Draft> {
  const changes: Partial<Draft> = {};
  for (const key in draft) {
    if (JSON.stringify(draft[key]) !== JSON.stringify(initialDraft[key])) changes[key] = draft[key];
  }
  return changes;
}
