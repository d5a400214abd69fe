import { getLocalDate, KYIV_TIME_ZONE } from '@komora/domain/time';
import { array, number, object, string } from 'yup';
import { extractText, parseHtml } from '../html.js';
import { createMissingDataError, instantSchema, parseJson, validatePayload } from '../payloads.js';

const postListSchema = array(
  object({
    id: number().integer().required(),
    posted_at: instantSchema,
    text: string().defined(),
  }),
)
  .typeError('the JSON payload must be a list of {id, posted_at, text}')
  .required();

function extractPagePosts(html) {
  const $ = parseHtml(html);
  return $('[data-post]')
    .toArray()
    .map(element => ({
      id: Number($(element).attr('data-post').split('/').pop()),
      posted_at: $(element).find('time[datetime]').last().attr('datetime'),
      // A reply quotes the earlier post in an element of the same class.
      text: extractText(
        $(element).find('.tgme_widget_message_text:not(.js-message_reply_text)').first(),
      ),
    }));
}

function toPost({ id, posted_at: postedAt, text }) {
  const postedAtMs = Date.parse(postedAt);
  return { id, postedAtMs, postDate: getLocalDate(postedAtMs, KYIV_TIME_ZONE), text };
}

/**
 * Reads `{id, postedAtMs, postDate, text}`, oldest first, from the channel's page, from the markup
 * of one post, or from a JSON list of `{id, posted_at, text}`.
 */
export function parseKharkivPosts(text) {
  const isJson = /^\s*[[{]/.test(text);
  const posts = validatePayload(postListSchema, isJson ? parseJson(text) : extractPagePosts(text));
  if (!posts.some(post => post.text)) {
    throw createMissingDataError(text, 'the payload has no channel posts with text');
  }
  return posts.map(toPost).sort((first, second) => first.postedAtMs - second.postedAtMs);
}
