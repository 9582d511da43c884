import { ARTICLE_AUDIENCES } from '@wrenchbook/domain/articles/article.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RadioField } from '#components/molecules/fields/RadioField.jsx';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { TextListField } from '#components/molecules/fields/TextListField.jsx';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { FormScreen } from '#components/organisms/FormScreen.jsx';
import { useEntityForm } from '#hooks/forms/useEntityForm.js';
import { useEnumOptions } from '#hooks/forms/useEnumOptions.js';
import { useRow, useRows } from '#hooks/useRows.js';
import { includesTag, listTags } from '#repositories/articles/articleSearch.js';

const MAX_SUGGESTED_TAGS = 6;

export function ArticleFormScreen({ navigation, route }) {
  const { t } = useTranslation('articles');
  const article = useRow('article', route.params?.articleId);
  const audienceOptions = useEnumOptions(ARTICLE_AUDIENCES);
  const articles = useRows('article');
  const existingTags = useMemo(() => listTags(articles), [articles]);
  const form = useEntityForm({
    entity: 'article',
    row: article,
    fieldNames: ['title', 'body', 'tags', 'audience'],
    onSaved: (articleId) => (article ? navigation.goBack() : navigation.replace('Article', { articleId })),
  });
  const suggestedTags = existingTags.filter((tag) => !includesTag(form.values.tags, tag)).slice(0, MAX_SUGGESTED_TAGS);

  return (
    <FormScreen form={form} title={t(article ? 'edit' : 'new')}>
      <TextField {...form.getField('title')} />
      <TextField
        kind="multiline"
        scrollEnabled={false}
        contentStyle={styles.body}
        hint={t('form.bodyHint')}
        {...form.getField('body')}
      />
      <TextListField
        hint={t('form.tagsHint')}
        autoCapitalize="none"
        suggestions={suggestedTags}
        {...form.getField('tags')}
      />
      <RadioField options={audienceOptions} {...form.getField('audience')} />
      {!article && <InlineMessage icon="paperclip" message={t('form.filesHint')} />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 240, paddingTop: 14, paddingBottom: 14 } });
