import { ScrollView } from 'react-native';
import { useLayout } from '../../../utils/layout';
import { Column, Row } from '../../atoms';
import { DetailPane } from '../DetailPane';
import { StateMessage } from '../StateMessage';

// On a short screen the search and filters scroll away, to leave the list some room.
const SHORTEST_LIST = 400;

/** A list beside its `detail` (a DetailPane), or beside `prompt` while there is none. A phone shows one of the two. */
export function SplitView({ list, listShare = 1, detail, prompt, isDetailOpen }) {
  const { isPhone, isWide, fontScale, gutter, gap } = useLayout();
  return (
    <Row fill gap={gap} align="stretch" style={{ padding: gutter, paddingBottom: 0 }}>
      {!(isPhone && isDetailOpen) && (
        <Column fill={listShare}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flex: 1, gap: 10, minHeight: SHORTEST_LIST * fontScale }}
          >
            {list}
          </ScrollView>
        </Column>
      )}
      {(isPhone ? isDetailOpen : Boolean(detail || prompt)) && (
        <Column fill={isWide ? 1.235 : 1.1} style={{ paddingBottom: gutter }}>
          {detail || (
            <DetailPane>
              <StateMessage icon="reader-outline" {...prompt} />
            </DetailPane>
          )}
        </Column>
      )}
    </Row>
  );
}
