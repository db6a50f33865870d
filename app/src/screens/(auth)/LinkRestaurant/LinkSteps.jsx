import { AppText, Button, Column, IconTile, Pill, Row } from '../../../components/atoms';
import { Loadable, Notice, SkeletonRows } from '../../../components/molecules';
import { useLive } from '../../../sync/useLive';
import { LINK_STATUSES } from '../../../utils/kinds';
import { openRestaurant } from '../navigation';
import { PermissionOffer } from '../shell/PermissionOffer';
import { restaurantSource } from './api';
import { LinkCode, RegenerateButton, ServerAddress } from './code';

const STEPS = [
  ['Give the code to your staff', 'They enter it in the management system, with this server’s address.'],
  ['Ring up anything', 'The first event connects the restaurant.'],
  ['Watch it here', 'This screen changes to Connected by itself.'],
];

export const nextSteps = STEPS.map(([title, text], index) => (
  <Row key={title} gap="md">
    <IconTile>
      <AppText variant="strong" tone="primary" allowFontScaling={false}>
        {index + 1}
      </AppText>
    </IconTile>
    <Column fill>
      <AppText variant="strong">{title}</AppText>
      <AppText variant="caption">{text}</AppText>
    </Column>
  </Row>
));

export const LinkSteps = ({ restaurantId, code, onCode }) => (
  <Loadable query={useLive(restaurantSource(restaurantId))} skeleton={<SkeletonRows count={3} />}>
    {({ name, currency, timeZone, status }) => (
      <>
        <Column gap="xs">
          <AppText isHeading variant="title">
            Link {name}
          </AppText>
          <AppText tone="muted">
            {currency} · {timeZone}
          </AppText>
        </Column>
        {code ? (
          <LinkCode code={code} />
        ) : (
          <Notice tone="primary" text="The link code was shown only once. If it is lost, regenerate it." />
        )}
        <ServerAddress />
        {status === 'waiting' ? (
          nextSteps
        ) : (
          <>
            <PermissionOffer />
            <Button
              icon="speedometer-outline"
              label="Open dashboard"
              onPress={() => openRestaurant(restaurantId)}
            />
          </>
        )}
        <Row wrap gap="md" justify="space-between" aria-live="polite" style={{ marginTop: 'auto' }}>
          <Pill {...LINK_STATUSES[status]} />
          <RegenerateButton restaurantId={restaurantId} onCode={onCode} />
        </Row>
      </>
    )}
  </Loadable>
);
