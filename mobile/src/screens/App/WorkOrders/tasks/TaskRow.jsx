import { buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { canRemoveItems } from '@wrenchbook/domain/workOrders/canRemoveItems.js';
import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '#components/atoms/AppText.jsx';
import { Badge } from '#components/atoms/Badge.jsx';
import { Icon } from '#components/atoms/Icon.jsx';
import { IconButton } from '#components/atoms/IconButton.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { RowFrame } from '#components/molecules/RowFrame.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser, useRow } from '#hooks/useRows.js';
import { useSave } from '#hooks/useSave.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { BlockerTarget } from '../requirements/BlockerTarget.jsx';
import { TaskSheet } from './TaskSheet.jsx';

export function TaskRow({ task, canEdit, isEditing }) {
  const { t } = useTranslation('checklists');
  const { formatInstant } = useFormatters();
  const { role } = useCurrentUser();
  const save = useSave();
  const showOverlay = useOverlay();
  const doneByUser = useRow('user', task.doneBy);
  const { label, done, doneAt, required } = task;

  function handleToggle() {
    Haptics.selectionAsync();
    save(buildUpdate('workOrderTask', task, { done: !done }));
  }

  const editButton = isEditing && canRemoveItems(role, [task]) && (
    <IconButton
      isTinted
      icon="pencil-outline"
      label={t('editItem', { label })}
      onPress={() => showOverlay(TaskSheet, { task })}
    />
  );

  return (
    <BlockerTarget blockerId={task.id} isOpen={!done}>
      <RowFrame
        role="checkbox"
        aria-checked={done}
        disabled={!canEdit}
        leading={
          <Icon
            name={done ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={28}
            color={done ? 'success' : 'textSecondary'}
          />
        }
        trailing={null}
        accessory={editButton}
        onPress={handleToggle}
      >
        <Row gap="xs" isWrapping>
          <View style={styles.texts}>
            <AppText>{label}</AppText>
            {Boolean(doneAt) && (
              <AppText variant="small" color="textSecondary">
                {joinDetails(doneByUser?.name, formatInstant(doneAt))}
              </AppText>
            )}
          </View>
          {required && (!done || isEditing) && <Badge label={t('terms:field.required')} tone="warning" />}
        </Row>
      </RowFrame>
    </BlockerTarget>
  );
}

const styles = StyleSheet.create({ texts: { flexGrow: 1, flexShrink: 1, flexBasis: 120 } });
