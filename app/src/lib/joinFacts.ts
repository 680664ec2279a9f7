export type OptionalText = string | null | false;

/** Joins the facts that are present, as in "Reef · 200 m²". */
export function joinFacts(facts: readonly OptionalText[]): string {
  return facts.filter(Boolean).join(' · ');
}
