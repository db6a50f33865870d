import { SPACE } from '../../../utils/theme';
import { AppText, Column, IconTile } from '../../atoms';

/** An empty or failed state, which says what to do next. `children` are its buttons. */
export const StateMessage = ({ icon, tone, title, text, children }) => (
  <Column gap="md" align="center" justify="center" style={{ flexGrow: 1, padding: SPACE.xl }}>
    <IconTile name={icon} tone={tone} size={64} />
    <Column gap="xs" style={{ maxWidth: 360 }}>
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      <AppText tone="muted" align="center">
        {text}
      </AppText>
    </Column>
    {children}
  </Column>
);
