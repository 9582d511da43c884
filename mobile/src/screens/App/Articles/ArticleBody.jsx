import { parseArticleBody } from '@wrenchbook/domain/articles/articleBody.js';
import { View } from 'react-native';
import { AppText } from '#components/atoms/AppText.jsx';
import { Column } from '#components/atoms/Column.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { useStyles } from '#hooks/useTheme.js';
import { radius, spacing } from '#themes/layout.js';

const LINE_HEIGHT = 26;

function Block({ type, marker, text }) {
  const styles = useStyles(buildStyles);
  if (type === 'heading') {
    return (
      <AppText role="heading" variant="title" style={styles.heading} selectable>
        {text}
      </AppText>
    );
  }

  return (
    <Row gap="md" style={styles.line}>
      {type !== 'paragraph' && (
        <View style={[styles.marker, type === 'step' && styles.stepMarker]}>
          <AppText variant="small" weight="semibold" color="primary">
            {type === 'step' ? marker : '•'}
          </AppText>
        </View>
      )}
      <AppText style={styles.text} selectable>
        {text}
      </AppText>
    </Row>
  );
}

/** Lays out plain text with its headings, numbered steps and bullets. */
export function ArticleBody({ body }) {
  return (
    <Column gap="md">
      {parseArticleBody(body).map((block, index) => (
        <Block key={index} {...block} />
      ))}
    </Column>
  );
}

const buildStyles = (colors) => ({
  heading: { marginTop: spacing.sm },
  line: { alignItems: 'flex-start' },
  marker: {
    minWidth: LINE_HEIGHT,
    minHeight: LINE_HEIGHT,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  stepMarker: { borderRadius: radius.pill, backgroundColor: colors.primaryTint },
  text: { flex: 1, fontSize: 17, lineHeight: LINE_HEIGHT },
});
