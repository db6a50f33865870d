import { AppText, Button, Card } from '../../../components/atoms';
import { Dialog } from '../../../components/molecules';
import { dismissDropped, useChanges } from '../../../sync/changeQueue';
import { useCopy } from '../../../utils/useCopy';

/** Tells of a queued change that the server will never take, and keeps a note's text. */
export function DroppedChangeDialog() {
  const [change] = useChanges('dropped');
  const note = change?.patch?.note;
  const copy = useCopy(note, 'Copy note');
  if (!change) return null;
  return (
    <Dialog
      holdsTyping
      title={note ? 'A note wasn’t saved' : 'A change wasn’t saved'}
      onClose={() => dismissDropped(change)}
    >
      <AppText>
        {change.title}: {change.reason}
      </AppText>
      {Boolean(note) && (
        <>
          <Card isInset>
            <AppText selectable>{note}</AppText>
          </Card>
          <Button kind="soft" {...copy} />
        </>
      )}
      <Button label="OK" onPress={() => dismissDropped(change)} />
    </Dialog>
  );
}
