import { useNavigation } from '@react-navigation/native';
import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText } from '#components/atoms/AppText.jsx';
import { Chip } from '#components/atoms/Chip.jsx';
import { Column } from '#components/atoms/Column.jsx';
import { Panel } from '#components/atoms/Panel.jsx';
import { BadgeRow } from '#components/molecules/BadgeRow.jsx';
import { ChipGroup } from '#components/molecules/ChipGroup.jsx';
import { AttachmentsSection } from '#components/organisms/attachments/AttachmentsSection.jsx';
import { CustomFieldValues } from '#components/organisms/CustomFieldValues.jsx';
import { MissingRecordScreen } from '#components/organisms/MissingRecordScreen.jsx';
import { Screen } from '#components/organisms/Screen.jsx';
import { ScrollContent } from '#components/organisms/ScrollContent.jsx';
import { useDetailActions } from '#components/organisms/useDetailActions.js';
import { useRemovalActions } from '#components/organisms/useRemovalActions.js';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { usePendingBadge } from '#hooks/usePendingBadge.js';
import { useCurrentUser, useRow, useRows } from '#hooks/useRows.js';
import { spacing } from '#themes/layout.js';
import { ArticleBody } from './ArticleBody.jsx';
import { useAudienceBadge } from './useAudienceBadge.js';

function ArticleHeader({ article }) {
  const { t } = useTranslation('articles');
  const { formatDate } = useFormatters();
  const audienceBadge = useAudienceBadge(article.audience);
  const pendingBadge = usePendingBadge('article', article.id);

  return (
    <Column gap="xs">
      <AppText role="heading" variant="headline" selectable>
        {article.title}
      </AppText>
      <AppText variant="small" color="textSecondary">
        {t('updated', { date: formatDate(article.updatedAt) })}
      </AppText>
      <BadgeRow badges={[audienceBadge, pendingBadge]} />
    </Column>
  );
}

function ArticleDetail({ article }) {
  const { t } = useTranslation('articles');
  const navigation = useNavigation();
  const canEdit = canWrite(useCurrentUser().role, 'article', 'update');
  const { id, title, body, tags } = article;
  const hasFiles = useRows('attachment', { ownerId: id }).length > 0;
  const menuActions = useRemovalActions('article', article, {
    name: title,
    deleteMessage: t('deleteMessage'),
    onDeleted: navigation.goBack,
  });
  const openForm = () => navigation.navigate('ArticleForm', { articleId: id });
  const actions = useDetailActions({ title, onEdit: canEdit && openForm, menuActions });

  return (
    <Screen title={t('terms:entity.article')} actions={actions}>
      <ScrollContent isRefreshable>
        <Panel style={styles.page}>
          <ArticleHeader article={article} />
          {Boolean(body) && (
            <>
              <Divider bold />
              <ArticleBody body={body} />
            </>
          )}
          {tags.length > 0 && (
            <ChipGroup>
              {tags.map((tag) => (
                <Chip
                  key={tag}
                  icon="tag-outline"
                  label={tag}
                  onPress={() => navigation.push('Articles', { query: tag })}
                />
              ))}
            </ChipGroup>
          )}
        </Panel>
        <CustomFieldValues entity="article" row={article} />
        {(canEdit || hasFiles) && <AttachmentsSection ownerType="article" ownerId={id} canEdit={canEdit} />}
      </ScrollContent>
    </Screen>
  );
}

export function ArticleScreen({ route }) {
  const article = useRow('article', route.params.articleId);
  return article ? <ArticleDetail article={article} /> : <MissingRecordScreen entity="article" />;
}

const styles = StyleSheet.create({ page: { gap: spacing.lg } });
