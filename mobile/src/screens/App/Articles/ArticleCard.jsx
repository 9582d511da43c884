import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '#components/atoms/AppText.jsx';
import { Column } from '#components/atoms/Column.jsx';
import { Panel } from '#components/atoms/Panel.jsx';
import { BadgeRow } from '#components/molecules/BadgeRow.jsx';
import { joinDetails } from '#i18n/joinDetails.js';
import { getExcerpt } from '#repositories/articles/articleSearch.js';
import { useAudienceBadge } from './useAudienceBadge.js';

export function ArticleCard({ article, fileCount, query }) {
  const { t } = useTranslation('articles');
  const navigation = useNavigation();
  const audienceBadge = useAudienceBadge(article.audience);
  const fileBadge = fileCount > 0 && { icon: 'paperclip', label: t('fileCount', { count: fileCount }) };

  return (
    <Panel onPress={() => navigation.navigate('Article', { articleId: article.id })}>
      <Column gap="xs">
        {article.tags.length > 0 && (
          <AppText variant="label" color="primary" numberOfLines={1}>
            {joinDetails(...article.tags)}
          </AppText>
        )}
        <AppText variant="title" numberOfLines={3}>
          {article.title}
        </AppText>
        {Boolean(article.body) && (
          <AppText color="textSecondary" numberOfLines={2}>
            {getExcerpt(article.body, query)}
          </AppText>
        )}
        <BadgeRow badges={[audienceBadge, fileBadge]} />
      </Column>
    </Panel>
  );
}
