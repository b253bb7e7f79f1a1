/** Shown in place of a figure that is undefined, such as 0 of 0 doses. */
export const NO_VALUE = '—';

/** "1 day", "2 days". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "A", "A and B", "A, B and C". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  return items.length > 1
    ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`
    : items.join('');
}

type OptionalText = string | null | undefined | false;

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(parts: readonly OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty parts with commas, at which a screen reader pauses. */
export function joinAccessibilityLabel(parts: readonly OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "93%", or a dash for null. */
export function formatPercent(percent: number | null): string {
  return percent === null ? NO_VALUE : `${percent}%`;
}

/** Stops a line from breaking after a number or inside a date: "8:00 AM", "2 capsules", "Jun 17", "5 of 14". */
export function insertNonBreakingSpaces(text: string): string {
  return text.replace(/(\b\d+|\b(?:[A-Z][a-z]{2}|of)(?= \d)) /g, '$1\u00A0');
}

const MAX_SHORT_NAME_LENGTH = 28;

/** Truncates `name` with an ellipsis. The default `maxLength` suits a one-line message. */
export function shortenName(
  name: string,
  maxLength = MAX_SHORT_NAME_LENGTH,
): string {
  const characters = [...name];
  return characters.length > maxLength
    ? `${characters
        .slice(0, maxLength - 1)
        .join('')
        .trimEnd()}…`
    : name;
}
