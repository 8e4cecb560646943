import { Refusal } from '../refusal';
import { fold } from '../text/fold';

const SEARCH_LIMIT = 200;

/** What a word is filed under. Only an apostrophe inside a word counts: "we're" is not "were". */
export function wordKey(text: string): string {
  if (/^[a-z]+( [a-z]+)*$/i.test(text)) return text.toLowerCase();
  return fold(text.replace(/[`´′]/g, "'"))
    .replace(/[.\u00ad\u200b-\u200d]/g, '')
    .replace(/[^\p{L}\p{N}']+/gu, ' ')
    .replace(/(^| )'+|'+(?= |$)/g, ' ')
    .replace(/ +/g, ' ')
    .trim();
}

/** The key of what somebody typed. */
export function searchKey(text: string): string {
  if (text.trim().length > SEARCH_LIMIT) {
    throw new Refusal('That is too long to look up. Try one word or a short phrase.');
  }
  return wordKey(text);
}
