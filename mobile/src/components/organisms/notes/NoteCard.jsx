import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { usePendingBadge } from '#hooks/usePendingBadge.js';
import { useCurrentUser, useRow } from '#hooks/useRows.js';
import { isOwnerOrOffice } from '#repositories/users.js';
import { AppText } from '../../atoms/AppText.jsx';
import { Avatar } from '../../atoms/Avatar.jsx';
import { Badge } from '../../atoms/Badge.jsx';
import { Column } from '../../atoms/Column.jsx';
import { Panel } from '../../atoms/Panel.jsx';
import { Row } from '../../atoms/Row.jsx';
import { NoteSheet } from './NoteSheet.jsx';

export function NoteCard({ note, canEdit }) {
  const { t } = useTranslation('workOrders');
  const { formatDayTime } = useFormatters();
  const user = useCurrentUser();
  const showOverlay = useOverlay();
  const author = useRow('user', note.authorId);
  const pendingBadge = usePendingBadge('note', note.id);
  // Subcontractors do not hold the rows of portal users.
  const authorName = author?.name ?? t(note.authorId ? 'terms:entity.customer' : 'automatic');
  const isEditable = canEdit && canWrite(user.role, 'note', 'update') && isOwnerOrOffice(user, note.authorId);
  const hasVisibilityBadge = note.isCustomerVisible && user.role !== 'portal';

  return (
    <Panel onPress={isEditable ? () => showOverlay(NoteSheet, { note }) : undefined}>
      <Row gap="md">
        <Avatar name={authorName} size={32} />
        <Column flex={1}>
          <AppText weight="medium" numberOfLines={2}>
            {authorName}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatDayTime(note.createdAt)}
          </AppText>
        </Column>
        {pendingBadge && <Badge {...pendingBadge} />}
      </Row>
      <AppText selectable={!isEditable}>{note.body}</AppText>
      {hasVisibilityBadge && (
        <Row>
          <Badge tone="info" icon="eye-outline" label={t('terms:field.isCustomerVisible')} />
        </Row>
      )}
    </Panel>
  );
}
