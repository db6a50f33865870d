import { useState } from 'react';
import { AppText, Button, Card } from '../../../components/atoms';
import { DetailPane, Form, SplitView, StateMessage } from '../../../components/molecules';
import { RESTAURANTS } from '../../../sync/sources';
import { useLive } from '../../../sync/useLive';
import { useApiForm } from '../../../utils/useApiForm';
import { RestaurantCards, RestaurantsHeader } from '../Restaurants/parts';
import { Frame } from '../shell/Frame';
import { createRestaurant } from './api';
import { DETAIL_FIELDS, DetailFields, likelyDetails, WithChoices } from './details';
import { LinkSteps, nextSteps } from './LinkSteps';

function NewRestaurantForm({ choices, onLinked }) {
  const latest = useLive(RESTAURANTS).data?.items.at(-1);
  const form = useApiForm(
    DETAIL_FIELDS,
    (details) => createRestaurant(details).then(onLinked),
    likelyDetails(choices, latest),
  );
  return (
    <Form
      form={form}
      actions={<Button icon="link" label="Get link code" isBusy={form.isBusy} onPress={form.submit} />}
    >
      <AppText isHeading variant="title">
        About the restaurant
      </AppText>
      <DetailFields form={form} choices={choices} />
    </Form>
  );
}

const firstOne = (
  <StateMessage
    icon="storefront-outline"
    title="Your first restaurant"
    text="Its card appears here, and starts moving with the first sale."
  />
);

export function LinkRestaurantScreen({ route, navigation }) {
  const restaurantId = route.params?.restaurantId;
  const [code, setCode] = useState(null);

  function showSteps({ id, linkCode }) {
    setCode(linkCode);
    navigation.setParams({ restaurantId: id });
  }

  const detail = restaurantId ? (
    <LinkSteps restaurantId={restaurantId} code={code} onCode={setCode} />
  ) : (
    <>
      <WithChoices>{(choices) => <NewRestaurantForm choices={choices} onLinked={showSteps} />}</WithChoices>
      <Card isInset gap="lg" style={{ marginTop: 8 }}>
        <AppText variant="label">Once you have the code</AppText>
        {nextSteps}
      </Card>
    </>
  );
  return (
    <Frame header={<RestaurantsHeader title="Link restaurant" onBack={navigation.goBack} />}>
      <SplitView
        isDetailOpen
        list={<RestaurantCards columns={1} empty={firstOne} />}
        detail={<DetailPane>{detail}</DetailPane>}
      />
    </Frame>
  );
}
