import { Children } from 'react';
import { AppText } from '../atoms/AppText.jsx';
import { Column } from '../atoms/Column.jsx';
import { Panel } from '../atoms/Panel.jsx';
import { RowGroup } from './RowGroup.jsx';
import { SectionHeader } from './SectionHeader.jsx';

/** A titled card of rows. Without rows it shows `emptyText`, or nothing at all when that is omitted. */
export function Section({ title, action, emptyText, children }) {
  const hasRows = Children.toArray(children).length > 0;
  if (!hasRows && !emptyText) return null;
  return (
    <Column gap="sm">
      <SectionHeader title={title} action={action} />
      {hasRows ? (
        <RowGroup>{children}</RowGroup>
      ) : (
        <Panel>
          <AppText color="textSecondary">{emptyText}</AppText>
        </Panel>
      )}
    </Column>
  );
}
