/** Returns the text of a cheerio `element` with a line break for each <br> and paragraph. */
export function extractText(element) {
  element.find('br').replaceWith('\n');
  element.find('p').append('\n');
  return element
    .text()
    .split('\n')
    .map(line => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n');
}
