import { parseArticleBody } from '@wrenchbook/domain/articles/articleBody.js';
import { groupBy } from '@wrenchbook/domain/values/groupBy.js';
import { buildSearchText, normalizeSearchText, splitSearchTerms } from '@wrenchbook/domain/values/text.js';
import { getSearchText } from '../search.js';
import { sortByText } from '../sortByText.js';

const WEIGHTS = { title: 4, keywords: 2, body: 1 };
const EXCERPT_LINE_COUNT = 3;

const removeHyphens = (text) => text.replace(/-/g, '');

/** Makes `wc-800` and `wc 800` read `wc800`, so that every spelling of a model finds the others. */
const compactModelNumbers = (text) => removeHyphens(text).replace(/([a-z]) (?=\d)/g, '$1');

const listTerms = (query) => [...new Set(splitSearchTerms(removeHyphens(query)))];

/** Short words such as `a` and `de` occur in every article; short codes such as `e1` do not. */
const isDistinctive = (term) => term.length > 2 || /\d/.test(term);

/** Returns the searchable `[{ id, article, fileCount, texts }]`, ordered by title. */
export function buildArticleIndex(articles, attachments) {
  const attachmentsByOwnerId = groupBy(attachments, (attachment) => attachment.ownerId);
  return sortByText(articles, (article) => article.title).map((article) => {
    const fileNames = (attachmentsByOwnerId.get(article.id) ?? []).map((attachment) => attachment.fileName);
    const texts = {
      title: compactModelNumbers(normalizeSearchText(article.title)),
      keywords: compactModelNumbers(buildSearchText([article.tags, fileNames])),
      body: compactModelNumbers(getSearchText('article', article)),
    };
    return { id: article.id, article, fileCount: fileNames.length, texts };
  });
}

function getTermWeight(texts, term) {
  return WEIGHTS[Object.keys(WEIGHTS).find((name) => texts[name].includes(term))] ?? 0;
}

function scoreEntry(entry, terms) {
  const matches = terms
    .map((term) => ({ term, weight: getTermWeight(entry.texts, term) }))
    .filter(({ weight }) => weight > 0);
  const isPartial = matches.length < terms.length;
  const countedMatches = isPartial ? matches.filter(({ term }) => isDistinctive(term)) : matches;
  const score = countedMatches.reduce((sum, { weight }) => sum + weight, 0);
  return { ...entry, isPartial, matchCount: countedMatches.length, score };
}

/** Returns the `entries` that match `query`, best first. Those that lack one of its words have `isPartial`. */
export function searchArticles(entries, query) {
  const terms = listTerms(query);
  if (terms.length === 0) return entries;
  return entries
    .map((entry) => scoreEntry(entry, terms))
    .filter(({ matchCount }) => matchCount > 0)
    .sort((first, second) => second.matchCount - first.matchCount || second.score - first.score);
}

/** Returns the text of `body` from its first line that matches `query`, or from its start. */
export function getExcerpt(body, query) {
  const terms = listTerms(query).filter(isDistinctive);
  const lines = parseArticleBody(body).map((block) => block.text);
  const hasTerm = (line) => terms.some((term) => compactModelNumbers(normalizeSearchText(line)).includes(term));
  const startIndex = Math.max(0, lines.findIndex(hasTerm));
  return lines.slice(startIndex, startIndex + EXCERPT_LINE_COUNT).join(' ');
}

/** Returns the tags of `articles`, most used first. Spellings that differ in case or accents are one tag. */
export function listTags(articles) {
  const tags = sortByText(
    articles.flatMap((article) => article.tags),
    (tag) => tag,
  );
  return [...groupBy(tags, normalizeSearchText).values()]
    .sort((first, second) => second.length - first.length)
    .map(([tag]) => tag);
}

export function includesTag(tags, tag) {
  return tags.map(normalizeSearchText).includes(normalizeSearchText(tag));
}
