/** Joins the present `parts` with a middle dot. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function normalizeForSearch(text) {
  // Keyboards produce three different apostrophes for Ukrainian.
  return text.normalize().toLowerCase().replace(/['’ʼ]/g, '');
}

/** Returns whether `text` contains every word of `query`, in any letter case and order. */
export function matchesQuery(text, query) {
  const normalizedText = normalizeForSearch(text);
  return normalizeForSearch(query)
    .split(/\s+/)
    .every(word => normalizedText.includes(word));
}
