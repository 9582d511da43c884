import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/atoms/ActionButton.jsx';

const PAGE_SIZE = 30;

/** Renders the first `firstCount` of `items` as the `rows` of a RowGroup, and a button that adds `pageSize` more. */
export function usePagedRows(items, renderItem, firstCount = PAGE_SIZE, pageSize = PAGE_SIZE) {
  const { t } = useTranslation();
  const [extraCount, setExtraCount] = useState(0);
  const rows = items.slice(0, firstCount + extraCount).map(renderItem);
  if (rows.length === items.length) return { rows, isComplete: true };

  const handlePress = () => setExtraCount(extraCount + pageSize);
  const button = <ActionButton key="showMore" variant="text" label={t('showMore')} onPress={handlePress} />;
  return { rows: [...rows, button], isComplete: false };
}
