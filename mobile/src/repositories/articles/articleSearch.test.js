import { buildArticleIndex, getExcerpt, listTags, searchArticles } from './articleSearch.js';

function searchTitles(articleFields, query, attachments = []) {
  const articles = articleFields.map((fields) => ({ id: fields.title, body: null, tags: [], ...fields }));
  return searchArticles(buildArticleIndex(articles, attachments), query).map(({ article }) => article.title);
}

describe('searchArticles', () => {
  test('lists every article by title for a blank query', () => {
    expect(searchTitles([{ title: 'Wiring' }, { title: 'defrost' }], ' ')).toEqual(['defrost', 'Wiring']);
  });

  test('ranks a title match above a tag match and a body match', () => {
    const articles = [
      { title: 'Airflow', body: 'Force a defrost.' },
      { title: 'Heaters', tags: ['defrost'] },
      { title: 'Manual defrost' },
    ];

    expect(searchTitles(articles, 'defrost')).toEqual(['Manual defrost', 'Heaters', 'Airflow']);
  });

  test('lists partial matches after the articles that have every word', () => {
    const articles = [{ title: 'Koldline codes' }, { title: 'On call' }, { title: 'Wiring', body: 'Koldline WC-800' }];

    expect(searchTitles(articles, 'Koldline WC-800')).toEqual(['Wiring', 'Koldline codes']);
  });

  test.each([
    ['WC-800', 'wc800'],
    ['WC800', 'WC-800'],
    ['WC 800', 'WC-800'],
    ['WC-800', 'wc 800'],
    ['Válvula', 'valvula'],
  ])('finds %s with the query %s', (title, query) => {
    expect(searchTitles([{ title }], query)).toEqual([title]);
  });

  test('does not count a short common word as a partial match', () => {
    expect(searchTitles([{ title: 'Cambio de filtro' }], 'fuga de gas')).toEqual([]);
  });

  test('finds an article by the name of its file', () => {
    const attachments = [{ ownerId: 'Manuals', fileName: 'WC-800 wiring.pdf' }];

    expect(searchTitles([{ title: 'Manuals' }, { title: 'On call' }], 'WC-800', attachments)).toEqual(['Manuals']);
  });
});

test('an excerpt starts at the first matching line', () => {
  expect(getExcerpt('E1: room probe.\nE2: coil probe.', 'e2')).toBe('E2: coil probe.');
});

test('tags are listed once whatever their case, most used first', () => {
  expect(listTags([{ tags: ['Wiring', 'controls'] }, { tags: ['wiring'] }])).toEqual(['Wiring', 'controls']);
});
