import { LINK_CODE_LENGTH } from '@tillsight/core/limits';
import { keyedHash, randomText } from '../secrets.js';

const CROCKFORD_BASE_32 = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const newLinkCode = () => randomText(CROCKFORD_BASE_32, LINK_CODE_LENGTH);

/** Staff type the code, so case, spaces, hyphens and look-alike letters don't matter. */
export function linkCodeHash(config, typed) {
  const code = typed.toUpperCase().replace(/[\s-]/g, '').replaceAll('O', '0').replace(/[IL]/g, '1');
  return keyedHash(config, 'link-code', code);
}
