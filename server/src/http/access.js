import ipaddr from 'ipaddr.js';
import { sessionOf } from '../accounts/sessions.js';
import { ownedRestaurant } from '../restaurants/view.js';

/** Whom limits count against. One IPv6 customer has a whole /64 to choose addresses from. */
function addressOf({ ip = '' }) {
  if (!ip.includes(':') || !ipaddr.isValid(ip)) return ip.replace(/:\d+$/, '');
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv4'
    ? address.toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`).toString();
}

/**
 * Finds who is calling. A route needs an owner's token unless it says otherwise, and any route with a
 * `:restaurantId` passes the one ownership check here.
 */
export async function identifyCaller(context, access, request) {
  const address = addressOf(request);
  const credential = /^Bearer +(.+)$/i.exec(request.headers.authorization)?.[1];
  if (access === 'public') return { address };
  if (access === 'till') return { till: await context.gate.admit(credential, address) };
  const session = await sessionOf(context, credential);
  const { restaurantId } = request.params;
  return {
    session,
    restaurant: restaurantId && (await ownedRestaurant(context, session.ownerId, restaurantId)),
  };
}
