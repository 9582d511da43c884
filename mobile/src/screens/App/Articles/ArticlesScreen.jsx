import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '#components/atoms/Chip.jsx';
import { ChipBar } from '#components/molecules/ChipBar.jsx';
import { EmptyState } from '#components/molecules/EmptyState.jsx';
import { FloatingButton } from '#components/molecules/FloatingButton.jsx';
import { NoMatches } from '#components/molecules/NoMatches.jsx';
import { SearchBar } from '#components/molecules/SearchBar.jsx';
import { SectionHeader } from '#components/molecules/SectionHeader.jsx';
import { RecordList } from '#components/organisms/RecordList.jsx';
import { Screen } from '#components/organisms/Screen.jsx';
import { useScrollReset } from '#hooks/lists/useScrollReset.js';
import { useCurrentUser, useRows } from '#hooks/useRows.js';
import { buildArticleIndex, includesTag, listTags, searchArticles } from '#repositories/articles/articleSearch.js';
import { ArticleCard } from './ArticleCard.jsx';

// Rarer tags are found through the search.
const MAX_TAG_CHIPS = 20;

function useArticleSearch(query, selectedTag) {
  const articles = useRows('article');
  const attachments = useRows('attachment', { ownerType: 'article' });
  const tags = useMemo(() => listTags(articles).slice(0, MAX_TAG_CHIPS), [articles]);
  const entries = useMemo(() => {
    const taggedArticles = articles.filter((article) => !selectedTag || includesTag(article.tags, selectedTag));
    return buildArticleIndex(taggedArticles, attachments);
  }, [articles, attachments, selectedTag]);
  const results = useMemo(() => searchArticles(entries, query), [entries, query]);
  return { hasArticles: articles.length > 0, tags, results };
}

export function ArticlesScreen({ navigation, route }) {
  const { t } = useTranslation('articles');
  const canCreate = canWrite(useCurrentUser().role, 'article', 'create');
  const [query, setQuery] = useState(route.params?.query ?? '');
  const [selectedTag, setSelectedTag] = useState(null);
  const { hasArticles, tags, results } = useArticleSearch(query, selectedTag);
  const listRef = useScrollReset(`${selectedTag} ${query}`);
  const firstPartialResult = results.find((result) => result.isPartial);
  const openForm = () => navigation.navigate('ArticleForm');

  function clearFilters() {
    setQuery('');
    setSelectedTag(null);
  }

  const renderResult = (result) => (
    <>
      {result === firstPartialResult && <SectionHeader title={t('partialMatches')} />}
      <ArticleCard article={result.article} fileCount={result.fileCount} query={query} />
    </>
  );

  const emptyState = hasArticles ? (
    <NoMatches action={{ variant: 'outlined', label: t('showAll'), onPress: clearFilters }} />
  ) : (
    <EmptyState
      icon="book-open-page-variant-outline"
      title={t('emptyTitle')}
      message={t(canCreate ? 'emptyMessage' : 'emptyReaderMessage')}
      action={canCreate && { icon: 'plus', label: t('createFirst'), onPress: openForm }}
    />
  );

  return (
    <Screen
      title={t('title')}
      toolbarContent={
        hasArticles && <SearchBar value={query} onChange={setQuery} placeholder={t('searchPlaceholder')} />
      }
    >
      {tags.length > 0 && (
        <ChipBar>
          <Chip label={t('allTags')} isSelected={!selectedTag} onPress={() => setSelectedTag(null)} />
          {tags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              isSelected={tag === selectedTag}
              onPress={() => setSelectedTag(tag === selectedTag ? null : tag)}
            />
          ))}
        </ChipBar>
      )}
      <RecordList ref={listRef} items={results} renderItem={renderResult} empty={emptyState} />
      {hasArticles && canCreate && <FloatingButton label={t('new')} onPress={openForm} />}
    </Screen>
  );
}
