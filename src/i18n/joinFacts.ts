/** The parts that are present, as `Сүхбаатар · 0.8 км`. */
export function joinFacts(...facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}
