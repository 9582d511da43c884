import { createContext, useCallback, useRef } from 'react';
import { Column } from '#components/atoms/Column.jsx';
import { ScrollContent } from '#components/organisms/ScrollContent.jsx';
import { ReadOnlyMessage } from '../detail/ReadOnlyMessage.jsx';

/** `scrollToView(view)` */
export const ScrollToViewContext = createContext(null);

/** The scrolling content of a tab whose items can block completion. */
export function RequirementsContent({ workOrder, canEdit, children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const scrollToView = useCallback((view) => {
    view.measureLayout(contentRef.current, (_, y) => scrollViewRef.current?.scrollTo({ y }));
  }, []);

  return (
    <ScrollContent ref={scrollViewRef} isRefreshable>
      <Column ref={contentRef} gap="md" collapsable={false}>
        {!canEdit && <ReadOnlyMessage workOrder={workOrder} />}
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </Column>
    </ScrollContent>
  );
}
