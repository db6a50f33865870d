import { ScrollView } from 'react-native';
import { useLayout } from '../../../utils/layout';
import { SPACE } from '../../../utils/theme';
import { Card, Column, Row } from '../../atoms';
import { StateMessage } from '../StateMessage';

// On a short screen the search and filters scroll away, to leave the list some room.
const SHORTEST_LIST = 400;

/** A list beside its detail, or beside `prompt` while there is none. A phone shows one of the two. */
export function SplitView({ list, detail, prompt, isDetailOpen }) {
  const { isPhone, isWide, fontScale, gutter, gap } = useLayout();
  return (
    <Row fill gap={gap} align="stretch" style={{ padding: gutter, paddingBottom: 0 }}>
      {!(isPhone && isDetailOpen) && (
        <Column fill>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flex: 1, gap: 10, minHeight: SHORTEST_LIST * fontScale }}
          >
            {list}
          </ScrollView>
        </Column>
      )}
      {(!isPhone || isDetailOpen) && (
        <Column fill={isWide ? 1.235 : 1.1} style={{ paddingBottom: gutter }}>
          <DetailPane key={detail?.key}>
            {detail || <StateMessage icon="reader-outline" {...prompt} />}
          </DetailPane>
        </Column>
      )}
    </Row>
  );
}

/** A full-height card whose content scrolls. */
function DetailPane({ children }) {
  const content = { flexGrow: 1, gap: SPACE.lg, padding: useLayout().isWide ? SPACE.xl : SPACE.lg };
  return (
    <Card testID="detail" style={{ flex: 1, padding: 0, overflow: 'hidden' }}>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={content}>
        {children}
      </ScrollView>
    </Card>
  );
}
