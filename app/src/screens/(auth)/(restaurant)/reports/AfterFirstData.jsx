import { Button } from '../../../../components/atoms';
import { StateMessage } from '../../../../components/molecules';
import { useOpen, useRestaurant } from '../context';

export function LinkStepsButton() {
  const [open, { id }] = [useOpen(), useRestaurant()];
  return (
    <Button label="Show link steps" onPress={() => open.screen('LinkRestaurant', { restaurantId: id })} />
  );
}

/** Until the till has sent something, a report would be all false zeros. */
export const AfterFirstData = ({ children }) =>
  Object.values(useRestaurant().sent).some(Boolean) ? (
    children
  ) : (
    <StateMessage
      icon="hourglass-outline"
      title="No data yet"
      text="This report starts when your till uses its link code."
    >
      <LinkStepsButton />
    </StateMessage>
  );
