import { load } from 'cheerio/slim';
import { Parser } from 'htmlparser2';
import { createFormatError, MAX_NESTING_DEPTH } from './payloads.js';

const LINE_BREAK_TAGS = ['br', 'p'];

/** Stops at the first element that is too deep, since parsing time grows with the depth. */
function assertHtmlDepth(html) {
  let depth = 0;
  const parser = new Parser({
    onopentagname() {
      depth += 1;
      if (depth > MAX_NESTING_DEPTH) {
        throw createFormatError(`the HTML is nested more than ${MAX_NESTING_DEPTH} levels deep`);
      }
    },
    onclosetag() {
      depth -= 1;
    },
  });
  parser.end(html);
}

/** Returns cheerio's query function for `html`, or throws a SourceError. */
export function parseHtml(html) {
  assertHtmlDepth(html);
  return load(html);
}

function readNodeText(node) {
  if (node.type === 'text') {
    return node.data;
  }
  const text = (node.children ?? []).map(readNodeText).join('');
  return LINE_BREAK_TAGS.includes(node.name) ? `${text}\n` : text;
}

/** Returns the text of a cheerio `selection` with a line break for each <br> and paragraph. */
export function extractText(selection) {
  return splitLines(selection.toArray().map(readNodeText).join('')).join('\n');
}

/** Lists the lines of `text` that are not blank, with their white space collapsed. */
export function splitLines(text) {
  return text
    .split('\n')
    .map(line => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}
