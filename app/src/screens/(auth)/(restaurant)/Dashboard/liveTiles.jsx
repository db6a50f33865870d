// The restaurant as it is now, whichever day is shown.
import { counted, dotted } from '@tillsight/core/text';
import { useNow } from '../../../../sync/connection';
import { useLayout } from '../../../../utils/layout';
import { durationLabel } from '../../../../utils/time';
import { useOpen, useRestaurant } from '../context';
import { knowsTables } from '../Tables/api';
import { Tile, unknownBecause } from './Tile';

function LiveTile({ day, isPast, title, hasCome, screen, params, ...tile }) {
  const open = useOpen();
  return (
    <Tile
      title={isPast ? `${title} now` : title}
      unknown={unknownBecause(day, hasCome)}
      onPress={() => open.screen(screen, params)}
      {...tile}
    />
  );
}

export function OpenBillsTile(props) {
  const { openBills, oldestOpenAt, sent } = props.day;
  const [{ money }, now] = [useRestaurant(), useNow()];
  return (
    <LiveTile
      {...props}
      name="open-bills"
      title="Open bills"
      icon="receipt-outline"
      screen="Bills"
      params={{ status: 'open' }}
      hasCome={sent.openBills}
      value={openBills.count}
      suffix={`· ${money(openBills.value)}`}
      caption={
        oldestOpenAt ? `Oldest open ${durationLabel(now - Date.parse(oldestOpenAt))}` : 'Every bill is closed'
      }
    />
  );
}

export function TablesTile(props) {
  const { tables, reservedTables, sent } = props.day;
  return (
    <LiveTile
      {...props}
      name="tables"
      title="Tables"
      icon="grid-outline"
      screen="Tables"
      hasCome={knowsTables(sent, tables.total)}
      value={tables.occupied}
      suffix={`of ${tables.total} occupied`}
      caption={!useLayout().isWide && `${reservedTables} reserved`}
      parts={[
        [tables.occupied, 'primary'],
        [reservedTables, 'warning'],
        [tables.total - tables.occupied - reservedTables, 'border'],
      ]}
    />
  );
}

// Roles come from the till in any language, so only the English words that we know get a plural.
const roleCount = ({ role, count }) =>
  /(waiter|cook|chef|host|manager|barista|baker|bartender|server|cashier)$/.test(role)
    ? counted(count, role)
    : `${count} ${role ?? 'with no role'}`;

export function StaffTile(props) {
  const { staffOnDuty, rolesOnDuty, sent } = props.day;
  const caption = dotted(...rolesOnDuty.map(roleCount)) || 'Nobody is clocked in';
  return (
    <LiveTile
      {...props}
      name="staff"
      title="Staff on duty"
      icon="people-outline"
      screen="Staff"
      hasCome={sent.shifts}
      value={staffOnDuty}
      caption={caption}
    />
  );
}

export function LowStockTile(props) {
  const { lowStock, lowProducts, sent } = props.day;
  const unnamed = lowStock - lowProducts.length;
  return (
    <LiveTile
      {...props}
      name="low-stock"
      title="Low stock"
      icon="cube-outline"
      tone="warning"
      screen="Stock"
      hasCome={sent.stock}
      value={lowStock}
      suffix={lowStock === 1 ? 'item' : 'items'}
      caption={
        lowProducts.concat(unnamed > 0 ? `${unnamed}\u00a0more` : []).join(', ') ||
        'Nothing is below its minimum'
      }
    />
  );
}
